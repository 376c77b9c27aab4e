import { splitBudget } from '@giftshop/contract/catalog/budget';
import { maxQueryLength } from '@giftshop/contract/catalog/limits';
import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import { CommonActions } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import SearchIcon from 'lucide-react-native/icons/search';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhraseChips } from '../../components/catalog/PhraseChips';
import { openCard } from '../../components/catalog/ProductCard';
import { BackButton } from '../../components/layout/Header';
import { Illustrated } from '../../components/layout/Illustrated';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { IconButton } from '../../components/primitives/IconButton';
import { Picture } from '../../components/primitives/Picture';
import { Price } from '../../components/primitives/Price';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { TextField, type TextFieldHandle } from '../../components/primitives/TextField';
import { useSearchHints } from '../../hooks/catalog';
import { useFormat } from '../../hooks/format';
import type { ScreenProps } from '../../navigation/routes';
import { addRecent, clearRecent, useRecent } from '../../store/history';
import { useSite } from '../../store/site';

const typingPauseMs = 100;

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), typingPauseMs);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function Heading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="lead" weight="semibold" style={styles.fill}>
      {children}
    </Text>
  );
}

function Starters({ onSearch }: { onSearch: (phrase: string) => void }) {
  const { t } = useTranslation();
  const recent = useRecent('searches', useSite().id);
  const popular = useSearchHints('').data?.phrases ?? [];
  return (
    <>
      {recent.length > 0 && (
        <View>
          <View style={styles.row}>
            <Heading>{t('catalog.search.recent')}</Heading>
            <Button
              variant="quiet"
              size="small"
              label={t('catalog.search.clearRecent')}
              onPress={() => clearRecent('searches')}
            />
          </View>
          <PhraseChips phrases={recent} icon={Clock} onChoose={onSearch} />
        </View>
      )}
      {popular.length > 0 && (
        <View>
          <View style={styles.row}>
            <Heading>{t('catalog.search.popular')}</Heading>
          </View>
          <PhraseChips phrases={popular} icon={TrendingUp} onChoose={onSearch} />
        </View>
      )}
    </>
  );
}

function Match({ card }: { card: ProductCard }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Tappable
      label={`${card.title}, ${money(card.price)}`}
      onPress={() => openCard(card)}
      style={styles.match}
    >
      <Illustrated centred picture={<Picture url={card.imageUrl} style={styles.thumbnail} />}>
        <Text weight="medium" numberOfLines={2}>
          {card.title}
        </Text>
        <Price
          variant="body"
          prefix={card.pricesVary ? t('catalog.card.from') : undefined}
          price={card.price}
          wasPrice={card.wasPrice}
        />
      </Illustrated>
    </Tappable>
  );
}

function Hints({ q, onSearch }: { q: string; onSearch: (phrase: string) => void }) {
  const { t } = useTranslation();
  // Hints know nothing of prices, so they would show gifts over the budget.
  const hasBudget = splitBudget(q, useSite().currency).maxPrice !== undefined;
  const { data } = useSearchHints(useSettled(q), !hasBudget);
  const { phrases = [], items = [] } = hasBudget ? {} : (data ?? {});
  return (
    <View>
      {phrases.slice(0, 5).map((phrase) => {
        const typed = phrase.toLowerCase().startsWith(q.toLowerCase()) ? q.length : 0;
        return (
          <Tappable key={phrase} label={phrase} onPress={() => onSearch(phrase)} style={styles.row}>
            <Icon icon={SearchIcon} size={18} color="mutedOnGrey" />
            <Text variant="lead" style={styles.fill}>
              {phrase.slice(0, typed)}
              <Text variant="lead" weight="semibold">
                {phrase.slice(typed)}
              </Text>
            </Text>
          </Tappable>
        );
      })}
      {items.length > 0 && (
        <View style={styles.row}>
          <Heading>{t('catalog.search.matches')}</Heading>
        </View>
      )}
      {items.map((card) => (
        <Match key={card.id} card={card} />
      ))}
      <Button
        variant="secondary"
        label={t('catalog.search.allFor', { q })}
        onPress={() => onSearch(q)}
        style={styles.all}
      />
    </View>
  );
}

export function Search({ route, navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { id: siteId, currency } = useSite();
  const field = useRef<TextFieldHandle>(null);
  const [text, setText] = useState(route.params?.q ?? '');
  const q = text.trim();
  const tooLong = q.length > maxQueryLength;

  function search(phrase: string) {
    if (!phrase || tooLong) return;
    addRecent('searches', siteId, phrase);
    // The results take this screen's place, and that of the search that it was opened to change.
    const replaced = route.params?.q ? 2 : 1;
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.slice(0, Math.max(1, state.routes.length - replaced)),
        { name: 'Results', params: splitBudget(phrase, currency) },
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  function clear() {
    setText('');
    field.current?.focus();
  }

  const header = (
    <View style={styles.header}>
      <BackButton />
      <TextField
        ref={field}
        pill
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        label={t('catalog.search.label')}
        placeholder={t('catalog.search.label')}
        value={text}
        error={tooLong ? t('catalog.search.tooLong', { max: maxQueryLength }) : undefined}
        onChangeText={setText}
        onSubmitEditing={() => search(q)}
        leading={<Icon icon={SearchIcon} size={18} color="mutedOnGrey" active />}
        trailing={
          !!text && <IconButton icon={X} size={16} label={t('catalog.search.clear')} onPress={clear} />
        }
        containerStyle={styles.fill}
      />
    </View>
  );
  return (
    <Screen header={header} scrollProps={{ contentContainerStyle: styles.content }}>
      {q ? !tooLong && <Hints q={q} onSearch={search} /> : <Starters onSearch={search} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingVertical: space.xxs,
    paddingLeft: space.xxs,
    paddingRight: space.md,
  },
  content: { paddingTop: space.xs },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: touchTarget },
  match: { paddingVertical: 6 },
  thumbnail: { width: 64, height: 64, borderRadius: radius.sm },
  all: { marginTop: space.sm },
});
