import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { ErrorState } from '@/components/state/ErrorState';
import { LoadingState } from '@/components/state/LoadingState';
import { useDatasetStore } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function StorageErrorScreen({ navigation }: StackScreenProps<'StorageError'>): ReactElement {
  const { t } = useTranslation();
  const { status, loadData } = useDatasetStore((state) => state);
  if (status === 'loading' || status === 'ready')
    return <LoadingState message={t('storageError.loading')} />;
  return (
    <ErrorState
      title={t(`storageError.${status}.title`)}
      message={t(`storageError.${status}.message`)}
      onRetry={loadData}
    >
      <Button
        variant="secondary"
        label={t('backup.import')}
        onPress={() => navigation.navigate('ImportBackup')}
      />
      <Button
        variant="destructiveText"
        label={t('deleteAll.title')}
        onPress={() => navigation.navigate('DeleteAll')}
      />
    </ErrorState>
  );
}
