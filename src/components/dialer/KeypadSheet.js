import { View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLiveStyles } from '../../styles/liveStyles';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

const KEY_LETTERS = { 2: 'ABC', 3: 'DEF', 4: 'GHI', 5: 'JKL', 6: 'MNO', 7: 'PQRS', 8: 'TUV', 9: 'WXYZ' };
const KEY_NAMES = { '*': 'Star', '#': 'Pound' };
const MAX_SHOWN_DIGIT_COUNT = 14;

export function KeypadSheet({ sentDigits, errorMessage, onPressDigit, onClose }) {
  const styles = useLiveStyles();
  const { haptics } = useAdapters();

  function pressDigit(digit) {
    haptics.playImpact();
    onPressDigit(digit);
  }

  return (
    <BottomSheet title="Keypad" onClose={onClose}>
      <AppText variant="amount" aria-live="polite" numberOfLines={1} style={styles.sentDigits}>
        {sentDigits.slice(-MAX_SHOWN_DIGIT_COUNT)}
      </AppText>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.keypad}>
        {[...'123456789*0#'].map((digit) => (
          <Touchable
            key={digit}
            aria-label={KEY_NAMES[digit] ?? digit}
            onPress={() => pressDigit(digit)}
            style={styles.key}
          >
            <AppText variant="title">{digit}</AppText>
            {KEY_LETTERS[digit] && (
              <AppText variant="caption" color="textSecondary">
                {KEY_LETTERS[digit]}
              </AppText>
            )}
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
