import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCapabilities } from '../../hooks/useCampaigns';
import { useLeaveCampaign } from '../../hooks/useCampaignSettings';
import { formatPhone } from '../../utils/phones';
import { getTimeZoneLabel } from '../../utils/timeZoneOptions';
import { ListGroup } from '../common/ListGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SettingsRow } from './SettingsRow';

function OwnerRows({ campaign }) {
  const navigation = useNavigation();
  const hasTelephony = useCapabilities().data?.hasTelephony;
  const phoneText = formatPhone({ e164: campaign.callerIdE164 }, campaign.country);
  return (
    <ListGroup>
      <SettingsRow
        icon="flag"
        title="Campaign details"
        subtitle="Name, time zone and donation link"
        onPress={() => navigation.navigate('CampaignDetails')}
      />
      {hasTelephony && (
        <SettingsRow
          icon="call"
          tone={campaign.callerIdVerified ? 'success' : 'warning'}
          title="Caller ID"
          subtitle={`${phoneText} · ${campaign.callerIdVerified ? 'Verified' : 'Not verified yet'}`}
          onPress={() => navigation.navigate('CallerId', { campaignId: campaign.id })}
        />
      )}
      <SettingsRow
        icon="trash"
        tone="danger"
        title="Delete campaign"
        onPress={() => navigation.navigate('DeleteCampaign')}
      />
    </ListGroup>
  );
}

function MemberRows({ campaign }) {
  const { confirmLeaving, isLeaving } = useLeaveCampaign();
  return (
    <ListGroup>
      <SettingsRow
        icon="time"
        title="Time zone"
        subtitle={`${getTimeZoneLabel(campaign.timeZone)}, set by the owner`}
        hasChevron={false}
      />
      <SettingsRow
        icon="exit"
        tone="danger"
        title="Leave campaign"
        hasChevron={false}
        isDisabled={isLeaving}
        onPress={confirmLeaving}
      />
    </ListGroup>
  );
}

export function CampaignSection() {
  const campaign = useCampaign();
  return (
    <>
      <SectionHeading title={campaign.name} />
      {campaign.role === 'owner' ? <OwnerRows campaign={campaign} /> : <MemberRows campaign={campaign} />}
    </>
  );
}
