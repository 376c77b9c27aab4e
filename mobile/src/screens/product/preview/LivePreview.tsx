import { isStyling, isTyped } from '@giftshop/contract/personalization/fields';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { displayValue, photoKeysOf, previewValues } from '@giftshop/contract/personalization/values';
import { radius, space } from '@giftshop/contract/tokens/scale';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Preview, type PreviewProps } from '../../../components/personalization/Preview';
import { Icon } from '../../../components/primitives/Icon';
import { Picture } from '../../../components/primitives/Picture';
import { Text } from '../../../components/primitives/Text';
import { useOpenTypefaces } from '../../../store/typefaces';
import { makeStyles } from '../../../theme/theme';
import { useForm } from '../form/context';

const standings = {
  example: { icon: PenLine, color: 'ink' },
  partly: { icon: PenLine, color: 'ink' },
  problem: { icon: TriangleAlert, color: 'danger' },
  yours: { icon: Check, color: 'success' },
} as const;

/** Says whose words the picture shows, so that an example is never taken for the order. */
const Standing = memo(function Standing({ of }: { of: keyof typeof standings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color } = standings[of];
  return (
    <View style={styles.standing}>
      <Icon icon={icon} size={12} color={color} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} color={color}>
        {t(`personalization.preview.${of}`)}
      </Text>
    </View>
  );
});

/** No field takes more, and a pasted page would only slow the drawing. */
const longestDrawn = 600;

/** The preview of the form that it stands in. */
export const LivePreview = memo(function LivePreview(props: Pick<PreviewProps, 'view' | 'style' | 'testID'>) {
  const { t } = useTranslation();
  const { store, fields, artwork, design, locale, personalize, check } = useForm();
  const entered = useStore(store, ({ values }) => values);
  const { errors, values } = check(entered, useOpenTypefaces());
  const drawn = useMemo(() => {
    const bounded = Object.entries(entered).map(([id, value]) => [id, value.slice(0, longestDrawn)]);
    return previewValues(personalize(Object.fromEntries(bounded)));
  }, [entered, personalize]);

  const content = fields.filter((field) => !isStyling(field));
  const begun = content.some(({ id }) => values[id]);
  // A size or a phone model is chosen like text, but is not written on the product.
  const visible = content.filter((field) => !(isTyped(field) && field.options));
  const given = visible.filter(({ id }) => values[id]);
  const wanting = visible.filter(({ id, required }) => !values[id] && (required || !begun));
  const wrong = Object.values(errors).some(({ code }) => code !== 'required' && code !== 'invalidDate');
  const standing = wrong
    ? 'problem'
    : wanting.length === 0
      ? 'yours'
      : given.length > 0
        ? 'partly'
        : 'example';
  const spoken = given.map(
    (field) => displayValue(field, values[field.id] ?? '', locale) || t('personalization.yourPhoto'),
  );

  const cover = useMemo(
    () =>
      artwork && (
        <>
          <Picture url={pictureUrl(artwork)} style={StyleSheet.absoluteFill} />
          <Standing of="example" />
        </>
      ),
    [artwork],
  );
  return (
    <Preview
      {...props}
      design={design}
      blank={artwork?.blank}
      values={drawn}
      photoKeys={photoKeysOf(fields, values)}
      examplePhotos={wanting.some(({ type }) => type === 'photo')}
      label={[t(`personalization.preview.${standing}`), ...spoken].join(', ')}
      cover={cover}
    >
      {artwork && visible.length > 0 && <Standing of={standing} />}
    </Preview>
  );
});

const useStyles = makeStyles((colors) => ({
  standing: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
