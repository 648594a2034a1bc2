import { APPLICATION_NAME, isUnavailableError } from '../ariClient.js';
import { findChannel, hangUpChannel } from '../channels.js';
import { getAmdChannelId, getContactChannelId } from '../resourceNames.js';
import { openTap, removeTap } from './audioTaps.js';
import { createVoicemailState } from './createVoicemailState.js';
import { downloadRecording } from './recordings.js';

/** Passes the request to the process that holds the event connection, since only it has the analysis. */
export async function requestPlayback(ari, attemptId, { audioUrl }) {
  await ari.tryRequest('POST', '/events/user/PlayRecording', {
    query: { application: APPLICATION_NAME, source: `channel:${getContactChannelId(attemptId)}` },
    body: { variables: { audioUrl } },
  });
}

/**
 * Runs the voicemail analysis of each answered call, and plays recordings. The state is only in this process's
 * memory, so nothing plays on a call whose analysis is lost.
 */
export function createVoicemailAnalyses({ ari, emitEvent, enqueue, logger }) {
  const analyses = new Map();

  /** While Asterisk generates silence, the contact hears the recording but not the caller. */
  const setSilenceGenerated = (attemptId, isGenerated) =>
    ari.tryRequest(isGenerated ? 'POST' : 'DELETE', `/channels/${getContactChannelId(attemptId)}/silence`);

  /** Returns false if the contact's audio was not being analysed. */
  async function removeContactResources(attemptId) {
    await setSilenceGenerated(attemptId, false);
    await hangUpChannel(ari, getAmdChannelId(attemptId));
    return removeTap(ari, { attemptId, side: 'contact' });
  }

  function closeContactTap(attemptId) {
    analyses.get(attemptId)?.contactTap?.close();
    enqueue(attemptId, () => {
      // The tap may have been opening when its state closed.
      analyses.get(attemptId)?.contactTap?.close();
      return removeContactResources(attemptId);
    });
  }

  function closeCallerTap(attemptId) {
    analyses.get(attemptId)?.callerTap?.close();
    enqueue(attemptId, () => removeTap(ari, { attemptId, side: 'caller' }));
  }

  /** A hang-up can cause the loss, and is reported only as `ended`. */
  async function handleTapLoss(attemptId) {
    if (await findChannel(ari, getContactChannelId(attemptId)))
      analyses.get(attemptId)?.state.markAudioLost();
  }

  async function openTaps(attemptId, analysis) {
    const onLoss = () => enqueue(attemptId, () => handleTapLoss(attemptId));
    const { state } = analysis;
    analysis.contactTap = await openTap(ari, {
      attemptId,
      side: 'contact',
      onLoss,
      onFrame: state.addContactFrame,
    });
    analysis.callerTap = await openTap(ari, {
      attemptId,
      side: 'caller',
      onLoss,
      onFrame(frame) {
        if (state.addCallerFrame(frame)) closeCallerTap(attemptId);
      },
    });
  }

  async function startAnalysis(attemptId) {
    const state = createVoicemailState({
      emitEvent: (event) => emitEvent({ attemptId, ...event }),
      onClose: () => closeContactTap(attemptId),
    });
    const analysis = { state };
    analyses.set(attemptId, analysis);
    try {
      await ari.request(
        'POST',
        `/channels/${getContactChannelId(attemptId)}/snoop/${getAmdChannelId(attemptId)}`,
        {
          query: { app: APPLICATION_NAME, spy: 'in' },
        },
      );
      await openTaps(attemptId, analysis);
    } catch (error) {
      if (!isUnavailableError(error)) logger.error({ error, attemptId }, 'starting an analysis failed');
      await handleTapLoss(attemptId);
    }
  }

  /** The snoop channel enters Stasis twice: when it is created, and from the dialplan with AMD's `status`. */
  async function handleAmdStart(attemptId, [status]) {
    const channelId = getAmdChannelId(attemptId);
    if (!status) {
      await ari.tryRequest('POST', `/channels/${channelId}/continue`, {
        query: { context: 'pledgeline-amd', extension: 's', priority: 1 },
      });
      return;
    }
    if (status !== 'HANGUP') analyses.get(attemptId)?.state.setAmdStatus(status);
    await hangUpChannel(ari, channelId);
  }

  async function playRecording(attemptId, audioUrl) {
    const { state, contactTap } = analyses.get(attemptId) ?? {};
    if (state?.hasPlayback()) return;
    if (!state?.startLoading()) {
      emitEvent({ attemptId, type: 'playbackEnded', reason: 'failed' });
      return;
    }
    try {
      const pcmBuffer = await downloadRecording(audioUrl);
      closeCallerTap(attemptId);
      await setSilenceGenerated(attemptId, true);
      if (state.startPlayback()) contactTap.play(pcmBuffer, () => state.endPlayback('finished'));
    } catch (error) {
      logger.error({ error, attemptId }, 'starting a playback failed');
      state.endPlayback('failed');
    }
  }

  function discardAnalysis(attemptId) {
    const { contactTap, callerTap } = analyses.get(attemptId) ?? {};
    analyses.delete(attemptId);
    contactTap?.close();
    callerTap?.close();
  }

  /** Removes the analysis, even another process's. Returns true if a recording had still been possible. */
  async function removeAnalysis(attemptId) {
    discardAnalysis(attemptId);
    await removeTap(ari, { attemptId, side: 'caller' });
    return removeContactResources(attemptId);
  }

  return {
    startAnalysis,
    handleAmdStart,
    handleKeyPress: (attemptId) => analyses.get(attemptId)?.state.addKeyPress(),
    playRecording,
    removeAnalysis,
    /** Stops every analysis and playback. The next `removeAnalysis` finds their resources in Asterisk. */
    discardAll: () => [...analyses.keys()].forEach(discardAnalysis),
  };
}
