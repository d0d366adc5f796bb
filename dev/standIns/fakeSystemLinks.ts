import type { SystemLinks } from '@/services/systemLinks';

export interface FakeSystemLinks extends SystemLinks {
  /** The system pages that the app asked to open, oldest first. */
  readonly openedPages: ('settings' | 'subscriptions')[];
}

export function createFakeSystemLinks(): FakeSystemLinks {
  const openedPages: FakeSystemLinks['openedPages'] = [];
  return {
    openedPages,
    async openSettings() {
      openedPages.push('settings');
    },
    async openSubscriptions() {
      openedPages.push('subscriptions');
    },
  };
}
