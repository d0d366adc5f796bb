import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { StoredRecordFigures } from '@/components/domain/RecordFigures';
import { useDatasetStore, useProductStore } from '@/hooks/useStores';

/** Shows what an import or a deletion removes, including data that cannot be read. */
export function StoredDataCard(): ReactElement {
  const { t } = useTranslation();
  const isReadable = useDatasetStore((state) => state.status === 'ready');
  const hasUnreadableProducts = useProductStore((state) => state.unreadableCount > 0);
  return (
    <Card title={t('backup.onPhone')}>
      {isReadable && <StoredRecordFigures />}
      {(!isReadable || hasUnreadableProducts) && (
        <AppText color="textSecondary">{t('backup.unreadableData')}</AppText>
      )}
    </Card>
  );
}
