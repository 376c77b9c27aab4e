import type { Filters } from '@giftshop/contract/catalog/schemas';
import { christmasCollections, type ChristmasCollection } from '@giftshop/contract/catalog/vocabulary';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '../../../components/primitives/Picture';
import { Tappable } from '../../../components/primitives/Tappable';
import { Text } from '../../../components/primitives/Text';
import { useProductSample } from '../../../hooks/catalog';
import { useFormat } from '../../../hooks/format';
import { useCramped, useTextRoom } from '../../../theme/textRoom';
import { hairline, makeStyles } from '../../../theme/theme';

interface Props {
  onOpen: (filters: Filters) => void;
}

function Tile({ collection, onOpen }: Props & { collection: ChristmasCollection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const room = useTextRoom();
  const cramped = useCramped();
  const filters = { collections: [collection] };
  const page = useProductSample({ filters }, 1).data;
  const name = t(`vocabulary.collections.${collection}`);
  const total = page ? t('catalog.total', { count: page.total, amount: format.number(page.total) }) : ' ';
  return (
    <Tappable
      label={`${name}, ${total}`}
      onPress={() => onOpen(filters)}
      style={[styles.tile, room >= 720 && styles.inOneRow, cramped && styles.alone]}
    >
      <Picture url={page?.items[0]?.imageUrl} style={[styles.picture, cramped && styles.lowPicture]} />
      <View style={styles.words}>
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="muted">
          {total}
        </Text>
      </View>
    </Tappable>
  );
}

export function CollectionTiles(props: Props) {
  return (
    <View style={useStyles().tiles}>
      {christmasCollections.map((collection) => (
        <Tile key={collection} collection={collection} {...props} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inOneRow: { flexBasis: '20%' },
  alone: { flexBasis: '100%' },
  lowPicture: { aspectRatio: 2 },
  picture: { width: '100%', aspectRatio: 1.2 },
  words: { padding: 10 },
}));
