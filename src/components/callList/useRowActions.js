import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCallActions } from '../../hooks/useCallActions';
import { getFullName } from '../../utils/names';
import { getRowActions } from './rowActions';

/**
 * Returns `{ runAction, menu }` for the rows of `calls`. `runAction(name, call)` keeps its identity, so a
 * change to one call renders one row. `menu` holds the `ActionSheet` props of the open row menu, or is null.
 */
export function useRowActions({ calls, onMove, onToggle }) {
  const navigation = useNavigation();
  const { skipCall, unskipCall, deleteCall } = useCallActions();
  const [menuCallId, setMenuCallId] = useState(null);
  const findNeighbor = (call, offset) => calls[calls.indexOf(call) + offset];

  const handlers = {
    open: (call) => navigation.navigate('CallDetail', { callId: call.id, contactId: call.contactId }),
    openMenu: (call) => setMenuCallId(call.id),
    moveToTop: (call) => onMove(call, calls[0]),
    moveUp: (call) => onMove(call, findNeighbor(call, -1)),
    moveDown: (call) => onMove(call, findNeighbor(call, 1)),
    select: onToggle,
    skip: skipCall,
    unskip: unskipCall,
    delete: deleteCall,
  };
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  const runAction = useCallback((name, call) => {
    Keyboard.dismiss();
    handlersRef.current[name](call);
  }, []);

  const menuCall = menuCallId && calls.find(({ id }) => id === menuCallId);
  if (!menuCall) return { runAction, menu: null };

  const actions = getRowActions(menuCall, {
    isMovable: Boolean(onMove),
    isFirst: menuCall === calls[0],
    isLast: menuCall === calls.at(-1),
  });
  const menu = {
    title: getFullName(menuCall.contact),
    actions: actions.map((action) => ({ ...action, onPress: () => handlers[action.name](menuCall) })),
    onClose: () => setMenuCallId(null),
  };
  return { runAction, menu };
}
