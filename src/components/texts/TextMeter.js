import { View } from 'react-native';
import { useTextStyles } from '../../styles/textStyles';
import { simplifyPunctuation } from '../../utils/textComposition';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Shows `measurement`, the result of `measureText` for `body`, and offers to replace punctuation that forces Unicode. */
export function TextMeter({ body, measurement: { summary, unicodeCharacter }, note, onChange }) {
  const styles = useTextStyles();
  const simplifiedBody = simplifyPunctuation(body);
  return (
    <View style={styles.meterLine}>
      <View style={[styles.fill, styles.meter]}>
        <AppText variant="caption" color="textSecondary">
          {note ? `${summary}, ${note}` : summary}
        </AppText>
        {unicodeCharacter && (
          <AppText variant="caption" color="warning">
            {`The character ( ${unicodeCharacter} ) cuts a segment from 160 characters to 70.`}
          </AppText>
        )}
      </View>
      {simplifiedBody !== body && (
        <Touchable
          aria-label="Use plain punctuation"
          onPress={() => onChange(simplifiedBody)}
          style={styles.inlineAction}
        >
          <AppText variant="label" color="accent">
            Fix
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
