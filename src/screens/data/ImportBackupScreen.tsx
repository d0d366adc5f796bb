import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { StackHeader } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import { RecordFigures } from '@/components/domain/RecordFigures';
import { LoadingState } from '@/components/state/LoadingState';
import { IconArtwork, StateLayout } from '@/components/state/StateLayout';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { StackScreenProps } from '@/navigation/routes';

import { StoredDataCard } from './StoredDataCard';
import { useBackupImport } from './useBackupImport';

export function ImportBackupScreen({ navigation }: StackScreenProps<'ImportBackup'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { backup, progress, errorMessage, pickBackup, importBackup } = useBackupImport();
  const header = <StackHeader title={t('backup.import')} />;
  const errorBanner = errorMessage && <Banner tone="danger" message={errorMessage} />;

  if (progress !== null) {
    return (
      <Screen header={header}>
        <LoadingState
          artwork={<IconArtwork icon="download-outline" />}
          message={backup ? t('backup.importing') : t('backup.reading')}
          progress={progress}
        />
      </Screen>
    );
  }

  if (!backup) {
    return (
      <Screen header={header}>
        <ScrollPage>
          <StateLayout
            artwork={<IconArtwork icon="download-outline" />}
            title={t('backup.introTitle')}
            message={t('backup.introMessage')}
          >
            {errorBanner}
            <Button label={t('backup.chooseFile')} onPress={pickBackup} />
          </StateLayout>
        </ScrollPage>
      </Screen>
    );
  }

  const footer = (
    <>
      {errorBanner}
      <Button variant="destructive" label={t('backup.replace')} onPress={importBackup} />
      <Button variant="text" label={t('common.cancel')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollPage>
        <Card title={t('backup.inFile')} accessory={formatTimestamp(backup.exportedAt)}>
          <RecordFigures counts={backup.counts} />
        </Card>
        <StoredDataCard />
        <Banner tone="warning" message={t('backup.replaceWarning')} />
      </ScrollPage>
    </Screen>
  );
}
