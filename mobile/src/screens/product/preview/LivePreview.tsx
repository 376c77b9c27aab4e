import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { displayValue, photoKeysOf, type DesignValues } from '@giftshop/contract/personalization/values';
import { createContext, memo, useCallback, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Follow } from '../../../components/personalization/Drawing';
import { Preview, type PreviewProps } from '../../../components/personalization/Preview';
import { Picture } from '../../../components/primitives/Picture';
import { useOpenTypefaces } from '../../../store/typefaces';
import { useForm } from '../form/context';
import { useSettledValues } from '../form/useSettledValues';
import { StandingLabel, standingOf } from './Standing';

/** True around a preview that has been scrolled away, which can then wait for a pause in the typing. */
export const OutOfSight = createContext(false);

interface Props extends Pick<PreviewProps, 'view' | 'style' | 'testID'> {
  /** A caption says whose words these are, so no badge need cover them. */
  captioned?: boolean;
}

/** The preview of the form that it stands in. */
export const LivePreview = memo(function LivePreview({ captioned, ...props }: Props) {
  const { t } = useTranslation();
  const form = useForm();
  const { store, fields, artwork, design, locale, drawnOf, check } = form;
  const outOfSight = useContext(OutOfSight);
  const entered = useSettledValues(outOfSight);
  const validation = check(entered, useOpenTypefaces());
  const drawn = useMemo(() => drawnOf(entered), [entered, drawnOf]);
  const follow = useCallback<Follow<DesignValues>>(
    (show) => store.onKey(({ values }) => show(drawnOf(values))),
    [store, drawnOf],
  );

  const { given, examples, standing } = standingOf(form, validation);
  const spoken = given.map(
    (field) =>
      displayValue(field, validation.values[field.id] ?? '', locale) || t('personalization.yourPhoto'),
  );

  // The card's own picture is at hand, so the page is never empty while the fonts and the blank load.
  const cover = artwork && !props.view && (
    <>
      <Picture url={pictureUrl(artwork)} style={styles.cover} />
      <StandingLabel of="example" />
    </>
  );
  return (
    <Preview
      {...props}
      design={design}
      blank={artwork?.blank}
      values={drawn}
      follow={outOfSight ? undefined : follow}
      photoKeys={photoKeysOf(fields, validation.values)}
      examplePhotos={examples.some(({ type }) => type === 'photo')}
      label={[t(`personalization.preview.${standing}`), ...spoken].join(', ')}
      cover={cover}
    >
      {!captioned && given.length + examples.length > 0 && <StandingLabel of={standing} />}
    </Preview>
  );
});

// Its edges alone would not stretch a browser's image.
const styles = StyleSheet.create({ cover: { position: 'absolute', width: '100%', height: '100%' } });
