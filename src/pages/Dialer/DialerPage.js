import { useEffect, useState } from 'react';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { CallResultView } from '../../components/dialer/CallResultView';
import { FailedView } from '../../components/dialer/FailedView';
import { LiveView } from '../../components/dialer/LiveView';
import { ReadyView } from '../../components/dialer/ReadyView';
import { useCallController, useCallState } from '../../contexts/CallControllerContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { useCallPass } from '../../hooks/useCallPass';
import { useDialing } from '../../hooks/useDialing';
import { usePassEnd } from '../../hooks/usePassEnd';
import { useRequestedDial } from '../../hooks/useRequestedDial';
import { useSessionStart } from '../../hooks/useSessionStart';
import { getDialerParams } from '../../utils/activeCall';
import { formatCount } from '../../utils/numbers';

/**
 * Route parameters: `{ sessionId?, callId?, contactId?, e164?, isDialRequested?, voicemailId? }`. Opens on `callId`,
 * or on the session's first callable call. With `voicemailId`, the requested dial also requests that drop.
 * After the last result it shows the session's summary, or goes back.
 * While the user has an active call, it opens on that call whatever the parameters.
 */
export function DialerPage({ navigation, route }) {
  const { clearRefusal } = useCallController();
  const activeCall = useCallState((state) => state.activeCall);
  const [params] = useState(() => (activeCall ? getDialerParams(activeCall) : route.params));
  const { sessionId } = params;
  const pass = useCallPass(params);
  const { query, nextCall, position, requestedE164, keepCall, skipCall } = pass;
  const dialing = useDialing(sessionId);
  const call = query.data;
  const title = position
    ? `Call ${formatCount(position.number)} of ${formatCount(position.callCount)}`
    : 'Call';
  const showSummary = () => navigation.replace('SessionSummary', { sessionId });

  // Calling one chosen donor does not start their session. Going on to call a second one does.
  const isRequested = !params.callId || Boolean(activeCall && activeCall.call.id !== params.callId);
  const isSessionStarting = useSessionStart(sessionId, { isRequested, hasCall: Boolean(call) });
  usePassEnd(pass, isSessionStarting, () => (sessionId ? showSummary() : navigation.goBack()));
  useRequestedDial(params, call, params.voicemailId ? dialWithDrop : dial);
  useEffect(() => clearRefusal, [clearRefusal]);

  function discardCall(e164) {
    keepCall(call, e164);
    return dialing.discardCall(activeCall);
  }

  function dial(dialedCall, phone, initialNotes) {
    // If the dial is refused, the call stays on screen with this number and the reason.
    keepCall(dialedCall, phone.e164);
    return dialing.dial(dialedCall, phone, initialNotes);
  }

  function dialWithDrop(dialedCall, phone) {
    keepCall(dialedCall, phone.e164);
    return dialing.dialWithDrop(dialedCall, phone, params.voicemailId);
  }

  function renderStep() {
    if (!call)
      return (
        <Page title="Call time">
          <QueryView query={{ error: query.error }} />
        </Page>
      );
    if (activeCall?.phase === 'failed')
      return (
        <FailedView activeCall={activeCall} call={call} title={title} onDial={dial} onDiscard={discardCall} />
      );
    if (activeCall) return <LiveView activeCall={activeCall} call={call} />;
    return (
      <ReadyView
        key={call.id}
        call={call}
        title={title}
        initialE164={requestedE164}
        dialing={{ ...dialing, dial }}
        onSkip={sessionId ? () => skipCall(call) : undefined}
        onEndSession={sessionId ? showSummary : undefined}
      />
    );
  }

  if (activeCall?.phase !== 'ended') return <ThemeProvider scheme="dark">{renderStep()}</ThemeProvider>;
  return (
    <CallResultView
      key={activeCall.attemptId}
      activeCall={activeCall}
      isDoNotCall={call.contact.doNotCall}
      isInSession={Boolean(sessionId)}
      nextCall={nextCall}
      onKeepCall={keepCall}
      onDial={dial}
      onDiscard={discardCall}
    />
  );
}
