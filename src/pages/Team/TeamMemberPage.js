import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { MemberDetails } from '../../components/team/MemberDetails';
import { useTeam } from '../../hooks/useTeam';

/** Route parameters: `{ userId }`. */
export function TeamMemberPage({ navigation, route }) {
  const teamQuery = useTeam();

  function renderMember({ members }) {
    const member = members.find(({ userId }) => userId === route.params.userId);
    if (member) return <MemberDetails member={member} />;
    return (
      <EmptyState
        icon="person-remove"
        title="No longer on the team"
        message="This person has left the campaign or was removed."
        action={{ label: 'Back to the team', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Page title="Team member" onRefresh={teamQuery.refetch}>
      <QueryView query={teamQuery}>{renderMember}</QueryView>
    </Page>
  );
}
