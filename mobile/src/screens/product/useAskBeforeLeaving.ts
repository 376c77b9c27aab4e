import { useNavigation, usePreventRemove } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect } from 'react';
import { confirm, withdrawQuestion } from '../../store/overlays';

/** While `unsaved`, Back asks `title` first, unless `mayLeave` says at that moment that nothing is lost. */
export function useAskBeforeLeaving(unsaved: boolean, title: string, mayLeave?: () => boolean): void {
  const navigation = useNavigation();
  // An upload can end while the question is open, and then there is nothing left to discard.
  useEffect(() => {
    if (unsaved) return () => withdrawQuestion(title);
  }, [unsaved, title]);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title,
      confirmLabel: i18next.t('product.edit.discard'),
      cancelLabel: i18next.t('product.edit.keepEditing'),
      destructive: true,
    };
    if (mayLeave?.() || (await confirm(question))) navigation.dispatch(data.action);
  });
}
