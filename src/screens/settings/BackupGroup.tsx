import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/state/LoadingState';
import { useAction } from '@/hooks/useAction';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDatasetStore, useSettingsStore } from '@/hooks/useStores';

import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function BackupGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const lastExportAt = useSettingsStore((state) => state.settings.lastExportAt);
  const exportBackup = useDatasetStore((state) => state.exportBackup);
  const { isRunning, runAction } = useAction();
  const [progress, setProgress] = useState(0);

  function startExport(): void {
    setProgress(0);
    void runAction(() => exportBackup(setProgress), t('backup.exportFailed'));
  }

  return (
    <SettingsGroup title={t('settings.backupGroup')}>
      {isRunning ? (
        <LoadingState message={t('backup.exporting')} progress={progress} />
      ) : (
        <SettingsRow
          icon="share-outline"
          title={t('backup.export')}
          subtitle={
            lastExportAt
              ? t('backup.lastExport', { date: formatTimestamp(lastExportAt) })
              : t('backup.neverExported')
          }
          onPress={startExport}
        />
      )}
      <SettingsRow
        icon="download-outline"
        title={t('backup.import')}
        onPress={() => navigation.navigate('ImportBackup')}
      />
    </SettingsGroup>
  );
}
