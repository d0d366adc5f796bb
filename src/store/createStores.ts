import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/appServices';

import { createRecordStores, type RecordStores } from './createRecordStores';
import { scheduleLabelPreloading } from './labelPreloading';
import { createNetworkStore, type NetworkState } from './networkStore';
import { createPremiumStore, type PremiumState } from './premiumStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createToastStore, type ToastState } from './toastStore';
import { createTodayStore, type TodayState } from './todayStore';

export interface Stores extends RecordStores {
  network: StoreApi<NetworkState>;
  premium: StoreApi<PremiumState>;
  reminders: StoreApi<ReminderState>;
  toast: StoreApi<ToastState>;
  today: StoreApi<TodayState>;
}

export function createStores(services: Services): Stores {
  const premium = createPremiumStore(services);
  const recordStores = createRecordStores(services, () => premium.getState().isPremium);
  scheduleLabelPreloading(recordStores);
  return {
    ...recordStores,
    network: createNetworkStore(),
    premium,
    reminders: createReminderStore(services),
    toast: createToastStore(),
    today: createTodayStore(services.clock),
  };
}
