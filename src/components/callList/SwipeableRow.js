import { useCallback, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../contexts/ThemeContext';
import { SWIPE_ACTION_WIDTH, useCallListStyles } from '../../styles/callListStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Copies the swipeable's `translation`, which only its action renderer receives, to `swipeDistance`. */
function SwipeTracker({ translation, swipeDistance }) {
  useAnimatedReaction(
    () => -translation.get(),
    (distance) => swipeDistance.set(distance),
  );
  return null;
}

/**
 * Reveals `actions` (see `getRowActions`) on a swipe to the left. Renders `children(isSwiped)`, which slide by
 * at most `leadingWidth`, so that the name stays readable beside the actions.
 */
export function SwipeableRow({ actions, leadingWidth, onAction, children }) {
  const { colors } = useTheme();
  const styles = useCallListStyles();
  const layoutStyles = useLayoutStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  const swipeDistance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, swipeDistance.get() - leadingWidth) }],
  }));
  // The swipeable recreates its gestures when these callbacks change.
  const handleSwipeStart = useCallback(() => setIsSwiped(true), []);
  const handleClose = useCallback(() => setIsSwiped(false), []);

  // The buttons are mounted only during a swipe, which keeps a long list light.
  const renderActions = (progress, translation, swipeable) => (
    <View style={[styles.swipeActions, { width: actions.length * SWIPE_ACTION_WIDTH }]}>
      <SwipeTracker translation={translation} swipeDistance={swipeDistance} />
      {isSwiped &&
        actions.map(({ name, label, icon, swipeColor }) => (
          <Touchable
            key={name}
            aria-label={label}
            onPress={() => {
              swipeable.close();
              onAction(name);
            }}
            style={[styles.swipeAction, { backgroundColor: colors[swipeColor] }]}
          >
            <Icon name={icon} size={18} color="onPrimary" />
            <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleClose}
      containerStyle={layoutStyles.fill}
      childrenContainerStyle={styles.rowClip}
    >
      <Animated.View style={[styles.row, contentStyle]}>{children(isSwiped)}</Animated.View>
    </ReanimatedSwipeable>
  );
}
