import { SetupPage } from '../../components/campaigns/SetupPage';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { InvitationCodeButton } from '../../components/team/InvitationCodeButton';
import { ReceivedInvitationCard } from '../../components/team/ReceivedInvitationCard';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCampaigns, useCampaignSelection } from '../../hooks/useCampaigns';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenCampaign } from '../../hooks/useOpenCampaign';
import { useReceivedInvitations } from '../../hooks/useReceivedInvitations';
import { showErrorToast } from '../../stores/feedbackStore';
import { ROLE_LABELS } from '../../utils/labels';

export function CampaignPickerPage({ navigation }) {
  const user = useCurrentUser();
  const selectedCampaign = useCampaign();
  // `SignedInNavigator` renders no page until the campaigns are loaded.
  const { data: campaigns, refetch } = useCampaigns();
  const openCampaign = useOpenCampaign();
  const [selectedCampaignId] = useCampaignSelection();
  const invitationsQuery = useReceivedInvitations();
  const invitations = invitationsQuery.data ?? [];
  const isEmpty = campaigns.length === 0 && invitations.length === 0;

  async function refreshCampaigns() {
    const [{ error }] = await Promise.all([refetch(), invitationsQuery.refetch()]);
    if (error) showErrorToast(error);
  }

  return (
    <SetupPage
      title="Your campaigns"
      subtitle={user.email}
      onRefresh={refreshCampaigns}
      footer={
        <>
          <Button
            label="Create a campaign"
            icon="add"
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('CreateCampaign')}
          />
          <InvitationCodeButton />
        </>
      }
    >
      {selectedCampaignId && !selectedCampaign && (
        <Notice
          tone="warning"
          title="You no longer have access"
          message="The campaign you had open was deleted, or you were removed from its team. Its call lists are no longer on this phone."
        />
      )}
      {invitationsQuery.isError && (
        <Notice
          tone="neutral"
          message="Couldn't check for invitations."
          action={{ label: 'Check again', onPress: invitationsQuery.refetch }}
        />
      )}
      {invitations.map((invitation) => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {isEmpty && (
        <EmptyState
          icon="flag"
          title="No campaigns yet"
          message="Create one, or ask a campaign's owner to invite you."
        />
      )}
      {campaigns.length > 0 && (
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
