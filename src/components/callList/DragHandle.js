import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCallListStyles } from '../../styles/callListStyles';
import { Icon } from '../common/Icon';

/** Hidden from screen readers, which use the row's move actions. */
export function DragHandle() {
  const styles = useCallListStyles();
  const { haptics } = useAdapters();
  const startDrag = useReorderableDrag();

  function handlePressIn() {
    startDrag();
    haptics.playImpact();
  }

  return (
    <Pressable aria-hidden tabIndex={-1} onPressIn={handlePressIn} style={styles.dragHandle}>
      <Icon name="reorder-two" size={22} color="textSecondary" />
    </Pressable>
  );
}
