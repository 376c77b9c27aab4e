import { useNavigation, usePreventRemove } from '@react-navigation/native';
import i18next from 'i18next';
import { confirm } from '../../store/overlays';

/** While `unsaved`, Back asks `title` first, unless `mayLeave` says at that moment that nothing is lost. */
export function useAskBeforeLeaving(unsaved: boolean, title: string, mayLeave?: () => boolean): void {
  const navigation = useNavigation();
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
