import limits from '../../api/generated/limits.json';
import { FooterNote } from '../../components/callList/FooterNote';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { VoicemailCard } from '../../components/voicemail/VoicemailCard';
import { useCapabilities } from '../../hooks/useCampaigns';
import { useIsAudioBusy } from '../../hooks/useIsAudioBusy';
import { usePlayback } from '../../hooks/usePlayback';
import { useVoicemails } from '../../hooks/useVoicemails';
import { useIsOnline } from '../../stores/connectionStore';
import { describeError } from '../../utils/errorMessages';

function getBlockedReason({ isOnline, isAudioBusy, voicemails = [] }) {
  if (!isOnline) return 'No connection';
  if (isAudioBusy) return 'You can play and record once your call has ended.';
  return voicemails.length >= limits.maxVoicemailCount ? describeError({ code: 'voicemail_limit' }) : null;
}

export function VoicemailsPage({ navigation }) {
  const voicemailsQuery = useVoicemails();
  const playback = usePlayback();
  const isOnline = useIsOnline();
  const isAudioBusy = useIsAudioBusy();
  const isUnavailable = Boolean(useCapabilities().data?.voicemailUnavailableReason);
  const blockedReason = getBlockedReason({ isOnline, isAudioBusy, voicemails: voicemailsQuery.data });

  const footer = (
    <>
      <FooterNote text={blockedReason} />
      <Button
        label="Record a voicemail"
        icon="mic"
        isDisabled={Boolean(blockedReason)}
        onPress={() => navigation.navigate('RecordVoicemail')}
      />
    </>
  );
  return (
    <Page title="Voicemails" leading="menu" onRefresh={voicemailsQuery.refetch} footer={footer}>
      {isUnavailable && (
        <Notice
          tone="warning"
          message="This server isn't set up to drop voicemails. Your recordings are kept until it is."
        />
      )}
      <QueryView query={voicemailsQuery}>
        {(voicemails) =>
          voicemails.length === 0 ? (
            <EmptyState
              icon="recording"
              title="Say it once"
              message="Record a message, and it's left after the beep while you move on to the next call."
            />
          ) : (
            <>
              {voicemails.map((voicemail) => (
                <VoicemailCard key={voicemail.id} voicemail={voicemail} playback={playback} />
              ))}
              <Notice
                icon="shield-checkmark"
                title="When a recording plays"
                message={
                  "Only after an answering machine's beep, between 8\u00a0AM and 9\u00a0PM their time, and for people who agreed to recorded messages."
                }
              />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
