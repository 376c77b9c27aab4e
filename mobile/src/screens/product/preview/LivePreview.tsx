import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { displayValue, photoKeysOf, previewValues } from '@giftshop/contract/personalization/values';
import { createContext, memo, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Preview, type PreviewProps } from '../../../components/personalization/Preview';
import { Picture } from '../../../components/primitives/Picture';
import { useOpenTypefaces } from '../../../store/typefaces';
import { useForm } from '../form/context';
import { useSettledValues } from '../form/useSettledValues';
import { StandingLabel, standingOf } from './Standing';

/** No field takes more, and a pasted page would only slow the drawing. */
const longestDrawn = 600;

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
  const { fields, artwork, design, locale, personalize, check } = form;
  const entered = useSettledValues(useContext(OutOfSight));
  const validation = check(entered, useOpenTypefaces());
  const drawn = useMemo(() => {
    const bounded = Object.entries(entered).map(([id, value]) => [id, value.slice(0, longestDrawn)]);
    return previewValues(personalize(Object.fromEntries(bounded)));
  }, [entered, personalize]);

  const { given, examples, standing } = standingOf(form, validation);
  const spoken = given.map(
    (field) =>
      displayValue(field, validation.values[field.id] ?? '', locale) || t('personalization.yourPhoto'),
  );

  // The card's own picture is at hand, so the page is never empty while the fonts and the blank load.
  const cover = artwork && !props.view && (
    <>
      <Picture url={pictureUrl(artwork)} style={StyleSheet.absoluteFill} />
      <StandingLabel of="example" />
    </>
  );
  return (
    <Preview
      {...props}
      design={design}
      blank={artwork?.blank}
      values={drawn}
      photoKeys={photoKeysOf(fields, validation.values)}
      examplePhotos={examples.some(({ type }) => type === 'photo')}
      label={[t(`personalization.preview.${standing}`), ...spoken].join(', ')}
      cover={cover}
    >
      {!captioned && given.length + examples.length > 0 && <StandingLabel of={standing} />}
    </Preview>
  );
});
