import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';

export function AiDraftBanner({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      icon="sparkles"
      message={t('ai.draftNotice')}
      action={{ label: t('ai.confirmDraft'), onPress: onConfirm }}
    />
  );
}
