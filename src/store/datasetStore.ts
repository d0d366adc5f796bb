import { createStore, type StoreApi } from 'zustand/vanilla';

import { attemptCleanup } from '@/lib/cleanup';
import { stageBackup, type StagedBackup, writeBackup } from '@/storage/backup';
import { IndeterminateWriteError } from '@/storage/commitValue';
import { DataError } from '@/storage/dataError';
import { type Dataset, EMPTY_DATASET, listPhotoUris } from '@/storage/dataset';
import { deletePhotos, deleteUnreferencedPhotos } from '@/storage/photoCleanup';
import { NewerVersionError } from '@/storage/pointer';
import type { ProgressListener } from '@/storage/progress';

import { type ContentStores, getDataset, setDataset } from './contentStores';
import type { RecordStoreContext } from './recordStoreContext';

export type { StagedBackup };

export interface DatasetState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerVersion';
  /** Never rejects; a failure is reported through `status`. */
  loadData: () => Promise<void>;
  /** Works in every status. */
  deleteAllData: () => Promise<void>;
  /** Writes a backup file, opens the share sheet and sets `settings.lastExportAt`. */
  exportBackup: (onProgress: ProgressListener) => Promise<void>;
  /** Resolves to null if the picker is cancelled. Changes no stored data. */
  pickBackup: (onProgress: ProgressListener) => Promise<StagedBackup | null>;
  /** Works in every status. After a failure, `staged` can be imported again or discarded. */
  importBackup: (staged: StagedBackup, onProgress: ProgressListener) => Promise<void>;
  /** Never rejects, and does nothing once `staged` has been imported or discarded. */
  discardBackup: (staged: StagedBackup) => Promise<void>;
}

export function createDatasetStore(
  context: RecordStoreContext,
  stores: ContentStores,
): StoreApi<DatasetState> {
  const { repository, enqueueTask, clock, photos, backupFiles } = context;
  const stagedBackups = new Set<StagedBackup>();
  /** Backups whose failed import may still be persisted. Their photos stay until a launch. */
  const indeterminateBackups = new WeakSet<StagedBackup>();

  async function removeUnreferencedData({ records }: Dataset): Promise<void> {
    const stagedRecords = [...stagedBackups].flatMap((staged) => staged.records);
    await attemptCleanup(() => repository.removeStaleGenerations());
    await attemptCleanup(async () =>
      deleteUnreferencedPhotos(photos, await photos.listPhotos(), records.concat(stagedRecords)),
    );
  }

  return createStore<DatasetState>()((set, get) => {
    async function activateDataset(dataset: Dataset, unreadableCount: number = 0): Promise<void> {
      setDataset(stores, dataset, unreadableCount);
      set({ status: 'ready' });
      // An unreadable record may reference any photo.
      if (unreadableCount === 0) await removeUnreferencedData(dataset);
      await attemptCleanup(() => photos.clearDraftPhotos());
      await attemptCleanup(() => backupFiles.clearCache());
    }

    return {
      status: 'loading',

      loadData: () =>
        enqueueTask(async () => {
          if (get().status !== 'ready') set({ status: 'loading' });
          try {
            const { dataset, unreadableCount } = await repository.loadDataset();
            await activateDataset(dataset, unreadableCount);
          } catch (error) {
            set({ status: error instanceof NewerVersionError ? 'newerVersion' : 'unreadable' });
          }
        }),

      deleteAllData: () =>
        enqueueTask(async () => {
          await repository.replaceDataset(EMPTY_DATASET);
          stagedBackups.clear();
          await activateDataset(EMPTY_DATASET);
        }),

      exportBackup: async (onProgress) => {
        const exportedAt = clock.now();
        const fileUri = await enqueueTask(() => {
          const { status } = get();
          if (status !== 'ready') throw new Error(`Cannot export while status is ${status}`);
          return writeBackup(context, getDataset(stores), exportedAt, onProgress);
        });
        await backupFiles.shareFile(fileUri);
        await stores.settings
          .getState()
          .updateSettings({ lastExportAt: exportedAt.toISOString() })
          .catch((cause) => {
            throw new DataError('exportDateNotSaved', 'The write of lastExportAt failed', {
              cause,
            });
          });
      },

      pickBackup: async (onProgress) => {
        const file = await backupFiles.pickFile();
        if (file === null) return null;
        return enqueueTask(async () => {
          const staged = await stageBackup(file, photos, onProgress);
          stagedBackups.add(staged);
          return staged;
        });
      },

      importBackup: (staged, onProgress) =>
        enqueueTask(async () => {
          if (!stagedBackups.has(staged))
            throw new Error('staged is already imported or discarded');
          const { records, rules, analysis, exportedAt } = staged;
          const settings = {
            ...stores.settings.getState().settings,
            ...staged.settings,
            lastExportAt: exportedAt,
          };
          const dataset = { records, rules, settings, analysis };
          try {
            await repository.replaceDataset(dataset, onProgress);
          } catch (error) {
            if (error instanceof IndeterminateWriteError) indeterminateBackups.add(staged);
            throw error;
          }
          stagedBackups.delete(staged);
          await activateDataset(dataset);
        }),

      discardBackup: (staged) =>
        enqueueTask(async () => {
          const wasStaged = stagedBackups.delete(staged);
          if (wasStaged && !indeterminateBackups.has(staged)) {
            await deletePhotos(photos, listPhotoUris(staged.records));
          }
        }),
    };
  });
}
