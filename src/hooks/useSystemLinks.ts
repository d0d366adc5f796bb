import { useTranslation } from 'react-i18next';

import type { SystemLinks } from '@/services/systemLinks';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** The system links, with a failure shown as a toast. */
export function useSystemLinks(): SystemLinks {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const { runAction } = useAction();
  return {
    openSettings: () => runAction(() => systemLinks.openSettings(), t('error.linkFailed')),
    openSubscriptions: () =>
      runAction(() => systemLinks.openSubscriptions(), t('error.linkFailed')),
  };
}
