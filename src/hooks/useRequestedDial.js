import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from '../stores/connectionStore';
import { selectPhone } from '../utils/activeCall';

/** With `isDialRequested`, dials `callId` once, as soon as `call` is loaded. A blocked call is not dialed later. */
export function useRequestedDial({ callId, e164, isDialRequested }, call, dial) {
  const isOnline = useIsOnline();
  const isHandledRef = useRef(false);
  const isCallLoaded = Boolean(call);

  const dialIfAllowed = useEffectEvent(() => {
    if (call.id === callId && isOnline && !call.contact.doNotCall)
      dial(call, selectPhone(call.contact, e164));
  });

  useEffect(() => {
    if (!isDialRequested || !isCallLoaded || isHandledRef.current) return;
    isHandledRef.current = true;
    dialIfAllowed();
  }, [isDialRequested, isCallLoaded]);
}
