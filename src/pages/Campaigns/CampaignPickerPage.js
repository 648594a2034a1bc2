import { SetupPage } from '../../components/campaigns/SetupPage';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCampaigns } from '../../hooks/useCampaigns';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenCampaign } from '../../hooks/useOpenCampaign';
import { showToast } from '../../stores/feedbackStore';
import { describeError } from '../../utils/errorMessages';
import { ROLE_LABELS } from '../../utils/labels';

export function CampaignPickerPage({ navigation }) {
  const user = useCurrentUser();
  const selectedCampaign = useCampaign();
  // `SignedInNavigator` renders no page until the campaigns are loaded.
  const { data: campaigns, refetch } = useCampaigns();
  const openCampaign = useOpenCampaign();

  async function refreshCampaigns() {
    const { error } = await refetch();
    if (error) showToast({ tone: 'danger', message: describeError(error) });
  }

  return (
    <SetupPage
      title="Your campaigns"
      subtitle={user.email}
      onRefresh={refreshCampaigns}
      footer={
        <Button
          label="Create a campaign"
          icon="add"
          variant={campaigns.length > 0 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CreateCampaign')}
        />
      }
    >
      {campaigns.length === 0 ? (
        <EmptyState icon="flag" title="No campaigns yet" message="Create one to start your call time." />
      ) : (
        <ListGroup>
          {campaigns.map(({ id, name, role }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={ROLE_LABELS[role]}
              leading={<Avatar name={name} size={48} />}
              trailing={!selectedCampaign && <Icon name="chevron-forward" color="textSecondary" />}
              isSelected={selectedCampaign ? id === selectedCampaign.id : undefined}
              onPress={() => openCampaign(id)}
            />
          ))}
        </ListGroup>
      )}
    </SetupPage>
  );
}
