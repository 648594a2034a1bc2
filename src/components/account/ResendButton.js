import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { showToast } from '../../stores/feedbackStore';
import { useAccountStyles } from '../../styles/accountStyles';
import { showRequestError } from '../../utils/forms';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const COOLDOWN_MS = 30_000;

/** Returns `[remainingSec, restartCooldown]`. It reads the clock, because timers stop in the background. */
function useCooldown() {
  const [startTime, setStartTime] = useState(() => Date.now());
  const [currentTime, setCurrentTime] = useState(startTime);
  const remainingSec = Math.ceil((COOLDOWN_MS - Math.max(0, currentTime - startTime)) / 1000);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return [remainingSec, () => setStartTime(Date.now())];
}

/** Calls `requestCode()` for a new code and clears the previous one from `form`, at most every 30 seconds. */
export function ResendButton({ form, label, successMessage, requestCode }) {
  const styles = useAccountStyles();
  const [remainingSec, restartCooldown] = useCooldown();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestCode(),
    onSuccess() {
      restartCooldown();
      form.setValue('code', '');
      form.clearErrors(['code', 'root']);
      form.setFocus('code');
      showToast({ tone: 'success', message: successMessage });
    },
    onError: (error) => showRequestError(form, error),
  });

  if (remainingSec <= 0)
    return <Button label={label} variant="plain" isCompact isLoading={isPending} onPress={mutate} />;
  return (
    <View style={styles.cooldown}>
      <AppText variant="secondary" color="textSecondary">
        {`${label} in ${remainingSec} sec`}
      </AppText>
    </View>
  );
}
