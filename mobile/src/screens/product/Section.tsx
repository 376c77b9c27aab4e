import { space } from '@giftshop/contract/tokens/scale';
import type { ComponentProps } from 'react';
import { Card } from '../../components/primitives/Card';
import { StyleSheet } from 'react-native';

/** A white card from edge to edge, which leaves the form all of a phone's width. */
export function Section(props: Omit<ComponentProps<typeof Card>, 'style'>) {
  return <Card {...props} style={styles.section} />;
}

const styles = StyleSheet.create({
  section: { marginBottom: space.xs, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});
