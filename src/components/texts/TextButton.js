import { useOpenCallThread } from '../../hooks/useOpenCallThread';
import { useTextingBlockedReason } from '../../hooks/useTexts';
import { Button } from '../common/Button';

/** Opens the thread with the contact of `call` on `phone`, which is undefined if there is no usable number. */
export function TextButton({ call, phone, ...buttonProps }) {
  const blockedReason = useTextingBlockedReason();
  const { openThread, isOpening } = useOpenCallThread(call);
  return (
    <Button
      label="Text"
      icon="chatbubble"
      variant="secondary"
      {...buttonProps}
      isLoading={isOpening}
      isDisabled={call.contact.doNotCall || !phone || Boolean(blockedReason)}
      onPress={() => openThread(phone)}
    />
  );
}
