import { View } from 'react-native';
import { useInvitationAnswers } from '../../hooks/useReceivedInvitations';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useTeamStyles } from '../../styles/teamStyles';
import { describeExpiry, ROLE_DISPLAY } from '../../utils/team';
import { getDeviceTimeZone } from '../../utils/timeZoneOptions';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function ReceivedInvitationCard({ invitation }) {
  const { campaignName, inviterName, role, expiresAt } = invitation;
  const styles = useTeamStyles();
  const layoutStyles = useLayoutStyles();
  const { sendAcceptance, confirmDecline, isAccepting, isDeclining } = useInvitationAnswers(invitation);

  return (
    <Card
      title="Invitation"
      accessory={
        <AppText variant="caption" color="textSecondary">
          {describeExpiry(expiresAt, getDeviceTimeZone())}
        </AppText>
      }
      style={styles.invitationCard}
    >
      <View style={styles.cardHeader}>
        <Avatar name={campaignName} tone="warning" size={48} />
        <View style={layoutStyles.fill}>
          <AppText variant="section">{campaignName}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {`${inviterName ?? 'The owner'} invited you as ${ROLE_DISPLAY[role].phrase}.`}
          </AppText>
        </View>
      </View>
      <View style={styles.answerButtons}>
        <Button
          label="Decline"
          aria-label={`Decline ${campaignName}`}
          variant="secondary"
          isCompact
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={confirmDecline}
          style={styles.answerButton}
        />
        <Button
          label="Accept"
          aria-label={`Accept ${campaignName}`}
          isCompact
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={sendAcceptance}
          style={styles.answerButton}
        />
      </View>
    </Card>
  );
}
