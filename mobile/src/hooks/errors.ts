import { isCancel } from 'axios';
import i18next, { type TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/errors';
import { toast } from '../store/overlays';

/** Words a failure in the site's language by its code. A code with no wording shows the server's message. */
export function errorText(error: unknown, t: TFunction = i18next.t): string {
  if (!(error instanceof ApiError)) return t('common.errors.serverError');
  return t(`errors.${error.code}`, { replace: error.details, defaultValue: error.message });
}

/** What was asked for is gone, so trying again will not help. */
export const isGone = (error: unknown) => error instanceof ApiError && error.status === 404;

/** For a failure that has no form to be shown in. A request that was called off is no failure. */
export function toastError(error: unknown): void {
  if (!isCancel(error)) toast(errorText(error), { tone: 'danger' });
}

export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => errorText(error, t), [t]);
}
