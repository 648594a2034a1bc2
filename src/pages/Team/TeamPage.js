import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SectionHeading } from '../../components/common/SectionHeading';
import { InvitationRow } from '../../components/team/InvitationRow';
import { MemberRow } from '../../components/team/MemberRow';
import { TeamSummaryCard } from '../../components/team/TeamSummaryCard';
import { useTeam } from '../../hooks/useTeam';

const isOwnerAlone = ({ members, invitations }) => members.length === 1 && invitations.length === 0;

export function TeamPage({ navigation }) {
  const teamQuery = useTeam();
  const { refetch } = teamQuery;
  // The page stays mounted in the sidebar, and no live event reports that an invitation has expired.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Page
      title="Team"
      leading="menu"
      onRefresh={refetch}
      footer={
        <Button
          label="Invite someone"
          icon="person-add"
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      <QueryView query={teamQuery}>
        {(team) => (
          <>
            {isOwnerAlone(team) ? (
              <Notice
                icon="people"
                title="It's just you so far"
                message="Invite the candidate as a principal, and anyone who prepares their calls as staff."
              />
            ) : (
              <TeamSummaryCard team={team} />
            )}
            <SectionHeading title="Members" />
            <ListGroup>
              {team.members.map((member) => (
                <MemberRow key={member.userId} member={member} />
              ))}
            </ListGroup>
            {team.invitations.length > 0 && (
              <>
                <SectionHeading title="Invitations" />
                <ListGroup>
                  {team.invitations.map((invitation) => (
                    <InvitationRow key={invitation.id} invitation={invitation} />
                  ))}
                </ListGroup>
              </>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
