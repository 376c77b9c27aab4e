import { fontSize } from '@giftshop/contract/tokens/scale';
import { StyleSheet } from 'react-native';
import { fontFamily, type Weight } from '../../theme/fonts';
import { makeStyles, type Colour } from '../../theme/theme';
import { BareText, type BareTextProps } from './Bare';

const variants = StyleSheet.create({
  caption: { fontSize: fontSize.caption, lineHeight: 16 },
  body: { fontSize: fontSize.body, lineHeight: 20 },
  lead: { fontSize: fontSize.lead, lineHeight: 22 },
  section: { fontSize: fontSize.section, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontSize: fontSize.heading, lineHeight: 26, letterSpacing: -0.3 },
  tabTitle: { fontSize: fontSize.tabTitle, lineHeight: 32, letterSpacing: -0.6 },
});
export type TextVariant = keyof typeof variants;

/** As on both systems, what is large already grows less. */
const mostGrowth = { caption: 2, body: 2, lead: 2, section: 1.8, heading: 1.65, tabTitle: 1.4 };

const weights = StyleSheet.create({
  regular: { fontFamily: fontFamily('regular') },
  medium: { fontFamily: fontFamily('medium') },
  semibold: { fontFamily: fontFamily('semibold') },
  heavy: { fontFamily: fontFamily('heavy') },
});

const headingWeights: Partial<Record<TextVariant, Weight>> = {
  section: 'semibold',
  heading: 'semibold',
  tabTitle: 'heavy',
};

/** A browser merges styles from sheets once, but one written in place at every render. */
const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

interface Props extends BareTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: Colour;
  center?: boolean;
}

export function Text({ variant = 'body', weight, color = 'ink', center, style, ...rest }: Props) {
  const inks = useInks();
  const face = weights[weight ?? headingWeights[variant] ?? 'regular'];
  return (
    <BareText
      maxFontSizeMultiplier={mostGrowth[variant]}
      style={[variants[variant], face, inks[color], center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
