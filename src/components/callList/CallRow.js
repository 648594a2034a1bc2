import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { AVATAR_COLUMN_WIDTH, useCallListStyles } from '../../styles/callListStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { getListStatus } from '../../utils/calls';
import { CALL_STATUS_DISPLAY } from '../../utils/labels';
import { formatMoney } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DragHandle } from './DragHandle';
import { getRowActions } from './rowActions';
import { SwipeableRow } from './SwipeableRow';

function CallSummary({ call, subtitle, hasAvatar }) {
  const styles = useCallListStyles();
  const layoutStyles = useLayoutStyles();
  const name = getFullName(call.contact);
  const statusDisplay = CALL_STATUS_DISPLAY[getListStatus(call)];
  const alertColor = (call.hasUnsentResult && 'warning') || (call.contact.doNotCall && 'danger');
  return (
    <>
      {hasAvatar && <Avatar name={name} tone={alertColor || statusDisplay.tone} />}
      <View style={layoutStyles.fill}>
        <View style={styles.nameLine}>
          <AppText variant="strong" numberOfLines={1} style={layoutStyles.shrink}>
            {name}
          </AppText>
          {call.priority === 'high' && <Icon name="flag" size={13} color="danger" />}
        </View>
        <AppText
          variant="secondary"
          color={alertColor || 'textSecondary'}
          numberOfLines={call.callbackAt ? 2 : 1}
        >
          {subtitle}
        </AppText>
      </View>
      <View style={styles.rowTrailing}>
        {call.askCents !== null && (
          <AppText variant="strong" maxFontSizeMultiplier={1.4} style={styles.ask}>
            {formatMoney(call.askCents)}
          </AppText>
        )}
        <Badge {...statusDisplay} />
      </View>
    </>
  );
}

function getAccessibleName(call, subtitle) {
  const askText = call.askCents !== null && `ask ${formatMoney(call.askCents)}`;
  const statusText = CALL_STATUS_DISPLAY[getListStatus(call)].label;
  return [getFullName(call.contact), subtitle, askText, statusText].filter(Boolean).join(', ');
}

/**
 * One call of a `CallList`. `onAction(name, call)` receives `open`, `openMenu`, `select` or a name from
 * `getRowActions`. If `isSelected` is a boolean, the row is a checkbox and has no gestures.
 */
export const CallRow = memo(function CallRowContent({
  call,
  getSubtitle,
  height,
  hasAvatar,
  isFirst,
  isLast,
  isMovable,
  isSelected,
  onAction,
}) {
  const styles = useCallListStyles();
  const subtitle = useMemo(() => getSubtitle(call), [getSubtitle, call]);
  const accessibleName = getAccessibleName(call, subtitle);
  const frameStyle = [
    styles.rowFrame,
    isFirst && styles.firstRowFrame,
    isLast && styles.lastRowFrame,
    { height },
  ];

  if (isSelected !== undefined) {
    return (
      <View style={frameStyle}>
        <Touchable
          role="checkbox"
          aria-label={accessibleName}
          aria-checked={isSelected}
          onPress={() => onAction('select', call)}
          style={[styles.rowButton, styles.rowButtonWithoutHandle]}
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
          <CallSummary call={call} subtitle={subtitle} />
        </Touchable>
      </View>
    );
  }

  const actions = getRowActions(call, { isMovable, isFirst, isLast });
  return (
    <View style={frameStyle}>
      <SwipeableRow
        leadingWidth={hasAvatar ? AVATAR_COLUMN_WIDTH : 0}
        actions={actions.filter((action) => action.swipeColor)}
        onAction={(name) => onAction(name, call)}
      >
        {(isSwiped) => (
          <>
            <Touchable
              aria-label={accessibleName}
              accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
              onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, call)}
              onPress={() => !isSwiped && onAction('open', call)}
              onLongPress={() => !isSwiped && onAction('openMenu', call)}
              style={[styles.rowButton, !isMovable && styles.rowButtonWithoutHandle]}
            >
              <CallSummary call={call} subtitle={subtitle} hasAvatar={hasAvatar} />
            </Touchable>
            {isMovable && <DragHandle />}
          </>
        )}
      </SwipeableRow>
    </View>
  );
});
