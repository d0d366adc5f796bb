import { createAiClient, type AiClient } from '@/api/aiClient';
import { createDeviceBackupFiles, type BackupFileService } from '@/services/backupFiles';
import { createUnavailableBilling, type BillingService } from '@/services/billing';
import { createDeviceClock, type Clock } from '@/services/clock';
import { createDeviceStorage, type KeyValueStorage } from '@/services/keyValueStorage';
import { createDeviceNetwork, type NetworkService } from '@/services/network';
import { createDeviceNotifications, type NotificationService } from '@/services/notifications';
import { createDevicePhotos, type PhotoService } from '@/services/photos';
import { createDeviceSystemLinks, type SystemLinks } from '@/services/systemLinks';

/** Everything outside the app that it depends on. An entry point hands these to `App`. */
export interface Services {
  /** Null in a build without a server address. */
  ai: AiClient | null;
  backupFiles: BackupFileService;
  billing: BillingService;
  clock: Clock;
  network: NetworkService;
  notifications: NotificationService;
  photos: PhotoService;
  storage: KeyValueStorage;
  systemLinks: SystemLinks;
}

export function createDeviceServices(apiUrl: string | undefined): Services {
  return {
    ai: apiUrl ? createAiClient(apiUrl) : null,
    backupFiles: createDeviceBackupFiles(),
    billing: createUnavailableBilling(),
    clock: createDeviceClock(),
    network: createDeviceNetwork(),
    notifications: createDeviceNotifications(),
    photos: createDevicePhotos(),
    storage: createDeviceStorage(),
    systemLinks: createDeviceSystemLinks(),
  };
}
