import { useTranslation } from 'react-i18next';

import { MAX_RULE_COUNT } from '@/lib/limits';
import { FREE_PRODUCT_LIMIT } from '@/lib/premium';
import { DataError } from '@/storage/dataError';

/** Returns a function that words a `DataError`, and gives null for any other error. */
export function useErrorText(): (error: unknown) => string | null {
  const { t } = useTranslation();
  return (error) => {
    if (!(error instanceof DataError)) return null;
    const fieldNames: Partial<Record<string, string>> = t('recordField', { returnObjects: true });
    const message = t(`error.${error.code}`, {
      productLimit: FREE_PRODUCT_LIMIT,
      ruleLimit: MAX_RULE_COUNT,
    });
    const location = [error.subject, fieldNames[error.field ?? '']].filter(Boolean).join(' · ');
    return location ? t('error.located', { message, location }) : message;
  };
}
