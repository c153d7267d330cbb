import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Ignores taps just after it appears, which are the second half of a tap on the screen before. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[styles.screen, !acceptsTaps && styles.untouchable]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
