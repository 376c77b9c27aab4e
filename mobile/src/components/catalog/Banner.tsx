import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { makeStyles, useColors } from '../../theme/theme';
import { Button } from '../primitives/Button';
import { Picture } from '../primitives/Picture';
import { Text } from '../primitives/Text';

interface Props {
  ground: 'fir' | 'wine' | 'night';
  eyebrow: string;
  title: string;
  message?: string;
  action: { label: string; onPress: () => void };
  /** The last two lie on the banner like prints on a table; the first are on show further down. */
  gifts?: ProductCard[];
}

const prints = [
  { right: -14, top: 14, rotate: '7deg' },
  { right: 18, bottom: -12, rotate: '-6deg' },
];
const widePrints = [
  { right: 32, top: 28, rotate: '6deg' },
  { right: 196, top: 52, rotate: '-5deg' },
];

export function Banner({ ground, eyebrow, title, message, action, gifts = [] }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= 720;
  const size = wide ? 180 : Math.min(136, width * 0.31);
  const places = fontScale > 1.3 ? [] : wide ? widePrints : prints;
  return (
    <View style={[styles.banner, wide && styles.wide, { backgroundColor: colors[ground] }]}>
      <LinearGradient
        colors={[colors.scrim, 'transparent']}
        start={[0, 1]}
        end={[0.7, 0]}
        style={StyleSheet.absoluteFill}
      />
      {places.map(({ rotate, ...place }, index) => {
        const url = gifts.at(-1 - index)?.imageUrl;
        return (
          !!url && (
            <Picture
              key={index}
              url={url}
              style={[styles.print, place, { width: size, height: size, transform: [{ rotate }] }]}
            />
          )
        );
      })}
      <View style={[styles.words, places.length > 0 && { marginRight: wide ? 360 : size + space.xs }]}>
        <Text variant="caption" weight="semibold" color="gold" style={styles.eyebrow}>
          {eyebrow}
        </Text>
        <Text role="heading" variant={wide ? 'tabTitle' : 'heading'} weight="heavy" color="onNight">
          {title}
        </Text>
        {!!message && <Text color="onNightMuted">{message}</Text>}
        <Button
          variant="onNight"
          size="small"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: 196,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: space.md,
    borderRadius: radius.lg,
  },
  wide: { minHeight: 256, padding: space.xl },
  print: {
    position: 'absolute',
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.onNight,
    backgroundColor: colors.scrim,
  },
  words: { alignItems: 'flex-start', gap: 6 },
  eyebrow: { letterSpacing: 0.8, textTransform: 'uppercase' },
  action: { maxWidth: '100%', marginTop: 2 },
}));
