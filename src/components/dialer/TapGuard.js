import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDialerStyles } from '../../styles/dialerStyles';

const GUARD_DURATION_MS = 500;

/**
 * Ignores touches on `children` just after they appear. Each step of a call puts its main button in the same
 * position, where the second tap of a double tap would dial, hang up or save.
 */
export function TapGuard({ children }) {
  const styles = useDialerStyles();
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[styles.footer, { pointerEvents: isGuarded ? 'none' : 'auto' }]}>{children}</View>;
}
