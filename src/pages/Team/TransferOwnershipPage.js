import { Controller } from 'react-hook-form';
import { PageIntro } from '../../components/account/PageIntro';
import { Page } from '../../components/common/Page';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FormFooter } from '../../components/settings/FormFooter';
import { RoleOptions } from '../../components/team/RoleOptions';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTransferOwnership } from '../../hooks/useMemberActions';
import { useRequestForm } from '../../hooks/useRequestForm';
import { showToast } from '../../stores/feedbackStore';

const ROLE_DESCRIPTIONS = {
  principal: 'You keep your own sessions and calls, and see only those.',
  staff: 'You see every donor. Your own open sessions and calls pass to the new owner.',
};

/** Route parameters: `{ userId, displayName }` of the new owner. */
export function TransferOwnershipPage({ navigation, route }) {
  const { userId, displayName } = route.params;
  const campaign = useCampaign();
  const request = useRequestForm({
    defaultValues: { formerOwnerRole: 'staff' },
    sendValues: useTransferOwnership(userId),
    onSuccess() {
      navigation.popTo('Main', { screen: 'Home' });
      showToast({ tone: 'success', message: `${displayName} is now the owner` });
    },
  });

  return (
    <Page footer={<FormFooter request={request} label="Transfer ownership" variant="destructive" />}>
      <PageIntro icon="key" tone="warning" title={`Make ${displayName} the owner?`}>
        {`They'll manage the team, caller ID and settings of ${campaign.name}. Only they can give it back to you.`}
      </PageIntro>
      <SectionHeading title="Your new role" />
      <Controller
        control={request.form.control}
        name="formerOwnerRole"
        render={({ field }) => (
          <RoleOptions value={field.value} descriptions={ROLE_DESCRIPTIONS} onChange={field.onChange} />
        )}
      />
    </Page>
  );
}
