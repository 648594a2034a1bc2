const MOVE_TO_TOP = { name: 'moveToTop', label: 'Move to top', icon: 'arrow-up-circle-outline' };
const MOVE_UP = { name: 'moveUp', label: 'Move up', icon: 'arrow-up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down', icon: 'arrow-down' };
const SELECT = { name: 'select', label: 'Select', icon: 'checkmark-circle-outline' };
const SKIP = { name: 'skip', label: 'Skip', icon: 'play-skip-forward', swipeColor: 'primary' };
const UNSKIP = { name: 'unskip', label: 'Put back', icon: 'arrow-undo', swipeColor: 'primary' };
const DELETE = {
  name: 'delete',
  label: 'Delete',
  icon: 'trash',
  swipeColor: 'destructive',
  isDestructive: true,
};

/** Returns the actions of a row's menu and of screen readers. A swipe reveals those with a `swipeColor`. */
export function getRowActions(call, { isMovable, isFirst, isLast }) {
  return [
    isMovable && !isFirst && MOVE_TO_TOP,
    isMovable && !isFirst && MOVE_UP,
    isMovable && !isLast && MOVE_DOWN,
    SELECT,
    call.status === 'pending' && SKIP,
    call.status === 'skipped' && UNSKIP,
    call.status !== 'in_progress' && DELETE,
  ].filter(Boolean);
}
