import { isStyling, isTyped } from '@giftshop/contract/personalization/fields';
import type { Validation } from '@giftshop/contract/personalization/validate';
import { radius, space } from '@giftshop/contract/tokens/scale';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import { useOpenTypefaces } from '../../../store/typefaces';
import { hairline, makeStyles } from '../../../theme/theme';
import { isUnfinished, useForm, type Form } from '../form/context';

const looks = {
  example: { icon: PenLine, color: 'ink' },
  partly: { icon: PenLine, color: 'ink' },
  unfinished: { icon: PenLine, color: 'ink' },
  text: { icon: PenLine, color: 'ink' },
  problem: { icon: TriangleAlert, color: 'danger' },
  yours: { icon: Check, color: 'success' },
} as const;
type Standing = keyof typeof looks;

/** Whose words the preview shows: the fields that are `given`, and those for which an example stands in. */
export function standingOf({ fields, artwork }: Form, { values, errors }: Validation) {
  const content = fields.filter((field) => !isStyling(field));
  const begun = content.some(({ id }) => values[id]);
  // A size or a phone model is chosen like text, but is not written on the product.
  const visible = content.filter((field) => !(isTyped(field) && field.options));
  // Half a date cannot be drawn, so the example's date still stands in for it.
  const isHalfTyped = (id: string) => errors[id]?.code === 'invalidDate';
  const given = visible.filter(({ id }) => values[id] && !isHalfTyped(id));
  const examples = visible.filter(({ id, required }) => (values[id] ? isHalfTyped(id) : required || !begun));

  function standing(): Standing {
    if (!Object.values(errors).every(isUnfinished)) return 'problem';
    if (!artwork) return 'text';
    // An added member has no example to stand in for a missing flower.
    if (examples.length === 0) return visible.some(({ id }) => errors[id]) ? 'unfinished' : 'yours';
    return given.length > 0 ? 'partly' : 'example';
  }
  return { given, examples, standing: standing() };
}

export const captionHeight = 26;

/** Keeps an example from being taken for the order. It floats on the picture, or is a `caption` under it. */
export const StandingLabel = memo(function StandingLabel({
  of,
  caption,
}: {
  of: Standing;
  caption?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color } = looks[of];
  return (
    <View style={[styles.label, caption ? styles.caption : styles.badge]}>
      <Icon icon={icon} size={12} color={color} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} color={color}>
        {t(`personalization.preview.${of}`)}
      </Text>
    </View>
  );
});

export function StandingCaption() {
  const form = useForm();
  const fonts = useOpenTypefaces();
  const standing = useStore(form.store, ({ values }) => standingOf(form, form.check(values, fonts)).standing);
  return <StandingLabel of={standing} caption />;
}

const useStyles = makeStyles((colors) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    left: space.xs,
    bottom: 14,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  caption: {
    height: captionHeight,
    borderBottomWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
