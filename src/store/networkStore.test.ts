import { createNetworkStore } from './networkStore';
import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';

describe('networkStore', () => {
  it('is online until the service reports', () => {
    expect(createNetworkStore().getState().isOffline).toBe(false);
  });

  it('follows the network service', () => {
    const store = createNetworkStore();
    const network = createFakeNetwork();
    network.subscribe(store.getState().setOffline);
    network.setOffline(true);
    expect(store.getState().isOffline).toBe(true);
  });
});
