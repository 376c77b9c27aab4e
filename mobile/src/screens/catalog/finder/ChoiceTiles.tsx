import { radius, space } from '@giftshop/contract/tokens/scale';
import { View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Tappable } from '../../../components/primitives/Tappable';
import { Text } from '../../../components/primitives/Text';
import { useTextRoom } from '../../../theme/textRoom';
import { makeStyles } from '../../../theme/theme';
import type { FilterDraft } from '../filters/draft';
import { useOptions } from '../filters/options';
import { choiceIcons } from './icons';

/** What the longest label needs. */
const tileRoom = 95;

export function ChoiceTiles({ filter, draft }: { filter: keyof typeof choiceIcons; draft: FilterDraft }) {
  const styles = useStyles();
  const columns = Math.min(3, Math.floor(useTextRoom() / tileRoom) || 1);
  return (
    <View style={styles.tiles}>
      {useOptions(filter, draft).map(({ value, label, detail, ...control }) => {
        const icon = choiceIcons[filter][value];
        const ink = control.selected ? 'onAction' : 'ink';
        return (
          <View key={value} style={[styles.cell, { width: `${99.99 / columns}%` }]}>
            <Tappable
              role="checkbox"
              label={detail ? `${label}, ${detail}` : label}
              style={[styles.tile, control.selected && styles.selected]}
              onPress={() => draft.toggle(filter, value)}
              {...control}
            >
              {icon && <Icon icon={icon} size={28} color={control.selected ? ink : 'goldText'} />}
              <Text variant="caption" weight="semibold" color={ink} center style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" color={control.selected ? ink : 'muted'}>
                {detail ?? ' '}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  cell: { padding: space.xxs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { marginTop: space.xs },
}));
