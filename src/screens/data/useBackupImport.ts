import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';
import { useStores } from '@/hooks/useStores';
import type { StagedBackup } from '@/store/datasetStore';

import { useDatasetReplaced } from './useDatasetReplaced';

interface BackupImport {
  /** The validated file, once one has been picked. */
  backup: StagedBackup | null;
  /** From 0 to 1 while a step runs. */
  progress: number | null;
  errorMessage: string | null;
  pickBackup: () => Promise<void>;
  importBackup: () => Promise<void>;
}

export function useBackupImport(): BackupImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dataset } = useStores();
  const describeError = useErrorText();
  const showCollection = useDatasetReplaced();
  const { isRunning, runAction } = useAction();
  const [backup, setBackup] = useState<StagedBackup | null>(null);
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (backup) return () => void dataset.getState().discardBackup(backup);
  }, [backup, dataset]);

  /** A failure stays on the screen, because its message can take a while to act on. */
  function runStep(step: () => Promise<void>): Promise<void> {
    return runAction(() => {
      setProgress(0);
      setErrorMessage(null);
      return step().catch((error) =>
        setErrorMessage(describeError(error) ?? t('backup.importFailed')),
      );
    });
  }

  async function pickBackup(): Promise<void> {
    const pickedBackup = await dataset.getState().pickBackup(setProgress);
    if (navigation.isFocused()) setBackup(pickedBackup);
    else if (pickedBackup) await dataset.getState().discardBackup(pickedBackup);
  }

  async function importBackup(): Promise<void> {
    if (!backup) return;
    await dataset.getState().importBackup(backup, setProgress);
    showCollection(t('backup.imported'));
  }

  return {
    backup,
    progress: isRunning ? progress : null,
    errorMessage,
    pickBackup: () => runStep(pickBackup),
    importBackup: () => runStep(importBackup),
  };
}
