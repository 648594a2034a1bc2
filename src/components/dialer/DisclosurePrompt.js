import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCallController } from '../../contexts/CallControllerContext';
import { showErrorToast } from '../../stores/feedbackStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useLiveStyles } from '../../styles/liveStyles';
import { getFirstName, joinNames } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

/** Prompts the caller to tell `contact` about `listeners`, as several states require. */
export function DisclosurePrompt({ contact, listeners }) {
  const styles = useLiveStyles();
  const layoutStyles = useLayoutStyles();
  const { haptics } = useAdapters();
  const { acknowledgeDisclosure } = useCallController();
  const { mutate, isPending } = useMutation({ mutationFn: acknowledgeDisclosure, onError: showErrorToast });
  const names = joinNames(listeners.map(({ displayName }) => getFirstName(displayName)));
  const verb = listeners.length === 1 ? 'is' : 'are';

  // The phone may be at the caller's ear.
  useEffect(() => {
    haptics.playImpact();
  }, [haptics, names]);

  return (
    <View role="alert" style={styles.disclosure}>
      <View style={layoutStyles.row}>
        <Icon name="headset" size={16} color="warning" />
        <AppText variant="label" color="warning" maxFontSizeMultiplier={1.3} style={layoutStyles.fill}>
          {`Tell ${contact.firstName} someone is listening`}
        </AppText>
      </View>
      <AppText
        maxFontSizeMultiplier={1.3}
      >{`“${names} from my team ${verb} on the line, taking notes.”`}</AppText>
      <Button
        label="I've told them"
        variant="onGradient"
        isCompact
        isLoading={isPending}
        onPress={() => mutate(listeners.map(({ userId }) => userId))}
      />
    </View>
  );
}
