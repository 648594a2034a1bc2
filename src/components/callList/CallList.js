import { memo, useMemo } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useCallListStyles } from '../../styles/callListStyles';
import { createSubtitleFormatter } from '../../utils/callSubtitles';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { CallRow } from './CallRow';
import { DraggableList } from './DraggableList';
import { useRowActions } from './useRowActions';

const ROW_PADDING = 12;
const ROW_TEXT_HEIGHT = 57;
const MAX_FONT_SCALE = 2;
/** On a narrower screen, or with larger text, the name needs the avatar's width. */
const MIN_WIDTH_FOR_AVATARS = 350;
const WINDOW_PROPS = { initialNumToRender: 10, maxToRenderPerBatch: 4, windowSize: 5 };

const getCallId = (call) => call.id;

/**
 * A virtualized list of `calls`. With `onMove(call, targetCall)`, rows can be dragged. While `selectedIds` is a
 * Set, rows are checkboxes that call `onToggle(call)`.
 */
export const CallList = memo(function CallListContent({ calls, selectedIds, onToggle, onMove, onRefresh }) {
  const styles = useCallListStyles();
  const { timeZone } = useCampaign();
  const { width, fontScale } = useWindowDimensions();
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const getSubtitle = useMemo(() => createSubtitleFormatter(now, timeZone), [now, timeZone]);
  const { runAction, menu } = useRowActions({ calls, onMove, onToggle });
  const rowHeight = Math.round(
    ROW_PADDING + ROW_TEXT_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
  );

  const listProps = {
    ...WINDOW_PROPS,
    data: calls,
    keyExtractor: getCallId,
    getItemLayout: (data, index) => ({ index, length: rowHeight, offset: index * rowHeight }),
    renderItem: ({ item: call, index }) => (
      <CallRow
        call={call}
        getSubtitle={getSubtitle}
        height={rowHeight}
        hasAvatar={width / fontScale >= MIN_WIDTH_FOR_AVATARS}
        isFirst={index === 0}
        isLast={index === calls.length - 1}
        isMovable={Boolean(onMove)}
        isSelected={selectedIds?.has(call.id)}
        onAction={runAction}
      />
    ),
    ListFooterComponent: (
      <AppText variant="caption" color="textSecondary" style={styles.gestureHint}>
        {selectedIds ? 'Tap the calls to move.' : 'Swipe a call to skip or delete it. Hold it for more.'}
      </AppText>
    ),
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.listContent,
  };

  return (
    <>
      {onMove ? (
        <DraggableList {...listProps} onMove={onMove} onRefresh={onRefresh} />
      ) : (
        <FlatList {...listProps} refreshControl={refreshControl} />
      )}
      {menu && <ActionSheet {...menu} />}
    </>
  );
});
