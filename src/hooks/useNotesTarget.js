import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 10_000;

/**
 * Chooses the notes that a listener types in. If the next call starts while they type, their text must not go to
 * it, so `target` stays the earlier call until `releaseTarget()`. Call `markTyping()` for each edit.
 * `currentTarget` and `target` are `{ attemptId, contactName }`.
 */
export function useNotesTarget(currentTarget) {
  const [typingTarget, setTypingTarget] = useState(null);
  const isHeld = typingTarget !== null && typingTarget.attemptId !== currentTarget.attemptId;
  const target = isHeld ? typingTarget : currentTarget;

  useEffect(() => {
    if (!typingTarget || isHeld) return undefined;
    const timer = setTimeout(() => setTypingTarget(null), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typingTarget, isHeld]);

  return {
    target,
    isHeld,
    markTyping: () => setTypingTarget({ ...target }),
    releaseTarget: () => setTypingTarget(null),
  };
}
