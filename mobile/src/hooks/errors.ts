import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/errors';

/** Words a failure in the site's language by its code. A code with no wording shows the server's message. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t('common.errors.serverError');
      return t(`errors.${error.code}`, { replace: error.details, defaultValue: error.message });
    },
    [t],
  );
}
