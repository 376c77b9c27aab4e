import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { unseen } from '../components/primitives/Boundary';

function Coverable({ children }: { children: ReactElement }) {
  return <View style={[styles.screen, !useIsFocused() && unseen]}>{children}</View>;
}

/**
 * A navigator's `screenLayout`. In a browser, a covered screen or tab keeps its layout but is neither painted nor
 * focusable. A style sheet's rule on the navigator's own attributes will not do: Chromium can miss that it ends.
 */
export const coverable = ({ children }: { children: ReactElement }) =>
  Platform.OS === 'web' ? <Coverable>{children}</Coverable> : children;

const styles = StyleSheet.create({ screen: { flex: 1 } });
