import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { useAccountStyles } from '../../styles/accountStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { BrandMark } from './BrandMark';

const RING_RADII = [70, 130, 190, 250, 310];
const RINGS_SIZE = 640;
/** Keeps the Sign in button, which is below the password field, above the keyboard. */
const KEYBOARD_OFFSET = 150;

/** Concentric circles around the top right corner, like a ringing phone. */
function Rings() {
  const { colors } = useTheme();
  const styles = useAccountStyles();
  const center = RINGS_SIZE / 2;
  return (
    <View aria-hidden style={[styles.heroRings, { top: 60 - center, right: 20 - center }]}>
      <Svg width={RINGS_SIZE} height={RINGS_SIZE}>
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={center} cy={center} r={radius} fill={colors.onPrimary} opacity={0.03} />
        ))}
      </Svg>
    </View>
  );
}

/** The brand on the gradient, above a panel that holds `children`. */
export function SignInFrame({ children }) {
  const styles = useAccountStyles();
  const layoutStyles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Gradient style={[layoutStyles.fill, layoutStyles.clipped, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Rings />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.signInContent}
      >
        <View style={styles.hero}>
          <View aria-hidden style={styles.heroMark}>
            <BrandMark size={68} />
          </View>
          <AppText role="heading" variant="display" color="onPrimary" style={styles.heroName}>
            Pledgeline
          </AppText>
          <AppText variant="large" color="onPrimary" style={styles.heroTagline}>
            Call your donors and log every pledge, from anywhere.
          </AppText>
        </View>
        <View style={[styles.signInPanel, { paddingBottom: insets.bottom + SPACING.xl }]}>{children}</View>
      </KeyboardAwareScrollView>
    </Gradient>
  );
}
