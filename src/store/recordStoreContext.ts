import type { BackupFileService } from '@/services/backupFiles';
import type { Clock } from '@/services/clock';
import type { PhotoService } from '@/services/photos';
import type { Repository } from '@/storage/repository';
import type { EnqueueTask } from '@/storage/writeQueue';

/** What the record stores share. An action reads state and writes it inside one queued task. */
export interface RecordStoreContext {
  repository: Repository;
  enqueueTask: EnqueueTask;
  clock: Clock;
  photos: PhotoService;
  backupFiles: BackupFileService;
  isPremium: () => boolean;
}
