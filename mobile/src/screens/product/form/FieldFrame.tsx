import type { Field } from '@giftshop/contract/personalization/fields';
import { space } from '@giftshop/contract/tokens/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/primitives/Text';
import { FieldError } from '../../../components/primitives/TextField';

interface Props {
  field: Field;
  /** The choice so far, after the label. */
  chosen?: string;
  error: string | undefined;
  children: ReactNode;
}

/** The label, error and hint of a control that is not one text input. The error stands on top, as these are tall. */
export function FieldFrame({ field, chosen, error, children }: Props) {
  const { t } = useTranslation();
  const omitted = !field.required && !chosen;
  return (
    <View style={styles.frame}>
      <View style={styles.labels}>
        <Text weight="medium" style={styles.label}>
          {field.label}
          {!!chosen && <Text color="mutedOnGrey">{`  ${chosen}`}</Text>}
        </Text>
        {omitted && (
          <Text variant="caption" color="mutedOnGrey">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {!!error && <FieldError message={error} />}
      {children}
      {omitted && (
        <Text variant="caption" color="mutedOnGrey">
          {t('personalization.leftOff')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  label: { flex: 1 },
});
