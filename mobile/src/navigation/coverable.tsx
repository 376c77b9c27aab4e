import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { unseen } from '../components/primitives/Boundary';

function Coverable({ children }: { children: ReactElement }) {
  const covered = !useIsFocused();
  const screen = useRef<View>(null);
  const leftFrom = useRef<HTMLElement | null>(null);
  useLayoutEffect(() => {
    if (covered)
      leftFrom.current = (screen.current as unknown as Element).querySelector('button:focus-visible');
  }, [covered]);
  // The keyboard goes on from where it left the screen.
  useEffect(() => void (covered || leftFrom.current?.focus({ preventScroll: true })), [covered]);
  return (
    <View ref={screen} style={[styles.screen, covered && unseen]}>
      {children}
    </View>
  );
}

/**
 * A navigator's `screenLayout`. In a browser, a covered screen or tab keeps its layout but is neither painted nor
 * focusable. A style sheet's rule on the navigator's own attributes will not do: Chromium can miss that it ends.
 */
export const coverable = ({ children }: { children: ReactElement }) =>
  Platform.OS === 'web' ? <Coverable>{children}</Coverable> : children;

const styles = StyleSheet.create({ screen: { flex: 1 } });
