import { plainDesign } from '@giftshop/contract/personalization/plain-design';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useDesign } from '../../../hooks/personalization';
import type { Form } from './context';
import { rulesOf, type Subject } from './rules';
import { createEntries } from './state';

interface Options extends Omit<Subject, 'design'> {
  initialValues: () => Personalization;
  /** The height of whatever lies over the top of the scrolling page. */
  covered?: number;
  /** False where the form has a column to itself and no keyboard gets in the way. */
  followFocus?: boolean;
}

const scrollMs = 700;

/** Put `scrollRef` on the page's ScrollView and `contentRef` on a view around all of its content. */
export function useFormFor({
  fields,
  artwork,
  locale,
  initialValues,
  covered = 0,
  followFocus = true,
}: Options) {
  const [held] = useState((): Pick<Form, 'store' | 'places' | 'inputs'> => ({
    store: createEntries(initialValues()),
    places: new Map(),
    inputs: new Map(),
  }));
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollsUntil = useRef(0);
  const fetched = useDesign(artwork?.designId).data;

  const form = useMemo((): Form => {
    const subject = { fields, artwork, locale, design: artwork ? fetched : plainDesign(fields) };
    function show(fieldId: string, animated = true) {
      if (!contentRef.current) return;
      held.places.get(fieldId)?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - covered - space.sm), animated });
      });
    }
    function onFocus(fieldId: string) {
      held.store.setState({ typingIn: fieldId });
      if (!followFocus) return;
      show(fieldId);
      scrollsUntil.current = performance.now() + scrollMs;
    }
    // A phone may report the next field's focus first.
    function onBlur(fieldId: string) {
      if (held.store.getState().typingIn === fieldId) held.store.setState({ typingIn: undefined });
    }
    return { ...held, ...subject, ...rulesOf(subject), show, onFocus, onBlur };
  }, [held, fields, artwork, locale, fetched, covered, followFocus]);

  // A key ends a smooth scroll wherever it has got to.
  useEffect(
    () =>
      form.store.subscribe(({ values, typingIn }, before) => {
        if (typingIn && values !== before.values && performance.now() < scrollsUntil.current)
          form.show(typingIn, false);
      }),
    [form],
  );

  // Turning the device moves everything.
  const showFocused = useEffectEvent(() =>
    held.inputs.forEach((input, fieldId) => input?.isFocused() && form.show(fieldId, false)),
  );
  useEffect(() => showFocused(), [covered]);

  return { form, scrollRef, contentRef };
}
