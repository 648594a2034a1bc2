import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useVoicemailActions } from '../../hooks/useVoicemails';
import { useIsOnline } from '../../stores/connectionStore';
import { requestConfirmation, showErrorToast, showToast } from '../../stores/feedbackStore';
import { useVoicemailStyles } from '../../styles/voicemailStyles';
import { formatShortDate } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { ActionSheet } from '../common/ActionSheet';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { PlayerCard } from './PlayerCard';

/** A recording of the library, with its menu. */
export function VoicemailCard({ voicemail, playback }) {
  const styles = useVoicemailStyles();
  const navigation = useNavigation();
  const { timeZone } = useCampaign();
  const isOnline = useIsOnline();
  const { updateVoicemail, deleteVoicemail } = useVoicemailActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, isDefault, isIdentificationConfirmed, creatorName, createdAt } = voicemail;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: `Delete “${name}”?`,
      message: "Nobody on your team will be able to drop it. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playback.stopPlayback();
    await deleteVoicemail(voicemail).then(() => showToast({ message: `Deleted “${name}”` }), showErrorToast);
  }

  const actions = [
    !isDefault && {
      label: 'Make default',
      icon: 'star-outline',
      onPress: () => updateVoicemail(voicemail, { isDefault: true }).catch(showErrorToast),
    },
    {
      label: isIdentificationConfirmed ? 'Rename' : 'Confirm or rename',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditVoicemail', { voicemail }),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <PlayerCard
        recording={voicemail}
        title={name}
        details={[creatorName && getFirstName(creatorName), formatShortDate(createdAt, timeZone)]}
        playback={playback}
        isDisabled={!isOnline}
        trailing={
          <View style={styles.menuButton}>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Options for ${name}`}
              isDisabled={!isOnline}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        }
      >
        {(isDefault || !isIdentificationConfirmed) && (
          <View style={styles.badges}>
            {isDefault && <Badge label="Default" icon="star" />}
            {!isIdentificationConfirmed && <Badge label="Needs confirming" tone="warning" icon="warning" />}
          </View>
        )}
      </PlayerCard>
      {isMenuOpen && <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
