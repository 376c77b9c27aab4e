import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import PenLine from 'lucide-react-native/icons/pen-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { lazyPart } from '../../hooks/lazyPart';
import { choosePerson, usePeople } from '../../store/people';
import { hairline, makeStyles } from '../../theme/theme';
import { Chip } from '../primitives/Chip';
import { Icon } from '../primitives/Icon';
import { Strip } from '../primitives/Strip';
import { Tappable } from '../primitives/Tappable';
import { Text } from '../primitives/Text';

const usePeopleSheet = lazyPart(() => import('./PeopleSheet'));

function PeopleChips({ onManage }: { onManage: () => void }) {
  const { t } = useTranslation();
  const { people, chosenId } = usePeople();
  const strip = useRef<ScrollView>(null);
  const room = useWindowDimensions().width - space.md;
  const [ends, setEnds] = useState<Record<string, number>>({});
  const chosenEnd = ends[chosenId ?? ''];
  useEffect(() => {
    if (chosenEnd) strip.current?.scrollTo({ x: Math.max(0, chosenEnd - room) });
  }, [chosenEnd, room]);
  return (
    <Strip ref={strip}>
      <Chip
        outlined
        icon={UsersRound}
        label={t('people.shoppingFor')}
        aria-label={t('people.manage')}
        onPress={onManage}
      />
      {people.map(({ id, name }, place) => (
        // Keyed by place too, since a browser reports no layout that only moves.
        <View
          key={`${place} ${id}`}
          onLayout={({ nativeEvent: { layout } }) =>
            setEnds((known) => ({ ...known, [id]: layout.x + layout.width }))
          }
        >
          <Chip
            label={name}
            aria-label={t('people.show', { name })}
            selected={id === chosenId}
            onPress={() => choosePerson(id === chosenId ? null : id)}
          />
        </View>
      ))}
    </Strip>
  );
}

/** Invites a name, then switches between the saved people. Place it in the standard padding. */
export function ShopForBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { people } = usePeople();
  const [open, setOpen] = useState(false);
  const PeopleSheet = usePeopleSheet(open).part?.PeopleSheet;
  return (
    <View>
      {people.length === 0 ? (
        <Tappable
          label={t('people.title')}
          accessibilityHint={t('people.pitch')}
          onPress={() => setOpen(true)}
          style={styles.invitation}
        >
          <Icon icon={PenLine} color="goldText" />
          <View style={styles.words}>
            <Text weight="semibold">{t('people.title')}</Text>
            <Text variant="caption" color="mutedOnGrey">
              {t('people.pitch')}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="muted" />
        </Tappable>
      ) : (
        <PeopleChips onManage={() => setOpen(true)} />
      )}
      {open && PeopleSheet && <PeopleSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
