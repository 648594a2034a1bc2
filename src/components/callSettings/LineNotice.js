import { useLine } from '../../hooks/useUserPhone';
import { Notice } from '../common/Notice';

/** Shown between calls while the user's phone stays connected for "Ring my phone". */
export function LineNotice() {
  const { isOpen, closeLine } = useLine();
  if (!isOpen) return null;
  return (
    <Notice
      tone="success"
      icon="call"
      title="Your phone is on the line"
      message="Stay on, and your next call connects without ringing you."
      action={{ label: 'Hang up my phone', onPress: closeLine }}
    />
  );
}
