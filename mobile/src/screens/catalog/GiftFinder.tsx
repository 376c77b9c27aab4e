import { radius, space } from '@giftshop/contract/tokens/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import type { ScreenProps } from '../../navigation/routes';
import { makeStyles } from '../../theme/theme';
import { useFilterDraft } from './filters/draft';
import { FilterControls } from './filters/FilterControls';
import { useFilterLabels } from './filters/labels';
import { isSectionSet } from './filters/rules';
import { ChoiceTiles } from './finder/ChoiceTiles';

const steps = ['recipients', 'occasions', 'price', 'arrivesBy'] as const;

export function GiftFinder({ navigation }: ScreenProps<'GiftFinder'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useFilterDraft({});
  const answers = useFilterLabels().applied(draft.filters);
  const [index, setIndex] = useState(0);
  const step = steps[index] ?? steps[0];
  const isLast = index === steps.length - 1;
  const showGifts = () => navigation.navigate('Results', draft.filters);

  function goTo(next: number) {
    draft.reset(draft.filters);
    setIndex(next);
  }

  const forward = isSectionSet(draft.filters, step) ? t('home.finder.next') : t('home.finder.skip');
  const footer = (
    <ButtonRow
      lesser={
        index > 0 && (
          <Button
            variant="secondary"
            size="large"
            label={t('home.finder.previous')}
            onPress={() => goTo(index - 1)}
          />
        )
      }
      main={
        <Button
          size="large"
          label={isLast ? draft.applyLabel : forward}
          disabled={!draft.valid}
          onPress={isLast ? showGifts : () => goTo(index + 1)}
        />
      }
    />
  );
  return (
    <Screen title={t('home.finder.title')} footer={footer}>
      <View style={styles.row}>
        {steps.map((name, position) => (
          <View key={name} style={[styles.segment, position <= index && styles.reached]} />
        ))}
      </View>
      <View aria-live="polite" style={styles.question}>
        <Text variant="caption" weight="semibold" color="goldText">
          {t('home.finder.step', { step: index + 1, steps: steps.length })}
        </Text>
        <Text role="heading" variant="tabTitle">
          {t(`home.finder.${step}`)}
        </Text>
        {answers.length > 0 && (
          <Text color="mutedOnGrey">{answers.map(({ label }) => label).join(' · ')}</Text>
        )}
      </View>
      {step === 'recipients' || step === 'occasions' ? (
        <ChoiceTiles filter={step} draft={draft} />
      ) : (
        <Card>
          <FilterControls section={step} draft={draft} />
        </Card>
      )}
      {!isLast && answers.length > 0 && (
        <Button variant="quiet" label={draft.applyLabel} disabled={!draft.valid} onPress={showGifts} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.gold },
  question: { gap: space.xxs, minHeight: 76 },
}));
