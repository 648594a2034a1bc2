import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useResultStyles } from '../../styles/resultStyles';
import { OUTCOME_DISPLAY } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

function OutcomeOption({ outcome, isSelected, hasLargeText, onSelect }) {
  const { colors } = useTheme();
  const styles = useResultStyles();
  const { label, icon, tone: displayTone } = OUTCOME_DISPLAY[outcome];
  const isMain = outcome === 'pledged';
  // A grey selection would look disabled.
  const tone = displayTone === 'neutral' ? 'accent' : displayTone;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(outcome)}
      style={[
        styles.outcome,
        hasLargeText && styles.largeTextOutcome,
        isMain && styles.mainOutcome,
        isSelected && styles.selectedOutcome,
        isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} color={isSelected || isMain ? tone : 'textSecondary'} />
      <AppText
        variant={isMain ? 'strong' : 'label'}
        color={isSelected ? tone : 'text'}
        style={styles.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function OutcomePicker({ value, onChange }) {
  const styles = useResultStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Outcome" style={styles.outcomeGrid}>
      {Object.keys(OUTCOME_DISPLAY).map((outcome) => (
        <OutcomeOption
          key={outcome}
          outcome={outcome}
          isSelected={outcome === value}
          hasLargeText={fontScale > MAX_THREE_COLUMN_FONT_SCALE}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}
