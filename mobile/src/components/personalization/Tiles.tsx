import { radius, space } from '@giftshop/contract/tokens/scale';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Text } from '../primitives/Text';
import { haptics } from '../../services/device/haptics';
import { makeStyles } from '../../theme/theme';

const usualWidth = 390;

export interface Tile {
  option: string;
  title: string;
  caption?: string;
  art: ReactNode;
}

interface Props {
  label: string;
  tiles: Tile[];
  /** At the usual text size, on a usual phone. */
  columns: number;
  chosen: string;
  onChoose: (option: string) => void;
}

/** A grid of pictures, of which one can be chosen. */
export function Tiles({ label, tiles, columns, chosen, onChoose }: Props) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const room = Math.min(1, window.width / usualWidth) / Math.max(1, window.fontScale);
  const width = `${100 / Math.max(2, Math.round(columns * room))}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {tiles.map(({ option, title, caption, art }) => (
        <View key={option} style={[styles.cell, { width }]}>
          <Tappable
            role="radio"
            label={caption ? `${title}, ${caption}` : title}
            selected={option === chosen}
            onPress={() => {
              haptics.choice();
              onChoose(option);
            }}
            style={[styles.tile, option === chosen && styles.chosen]}
          >
            {art}
            <View>
              <Text variant="caption" weight="medium" center>
                {title}
              </Text>
              {!!caption && (
                <Text variant="caption" color="mutedOnGrey" center>
                  {caption}
                </Text>
              )}
            </View>
            {option === chosen && (
              <View style={styles.check}>
                <Icon icon={Check} size={11} color="onAction" />
              </View>
            )}
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.card },
  check: {
    position: 'absolute',
    top: 5,
    right: 5,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
