import { createNetworkStore } from './networkStore';
import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';

describe('networkStore', () => {
  it('is online until the service reports', () => {
    expect(createNetworkStore().getState().isOffline).toBe(false);
  });

  it('notifies no subscriber when the state is unchanged', () => {
    const store = createNetworkStore();
    const listener = jest.fn();
    store.subscribe(listener);
    store.getState().setOffline(false);
    expect(listener).not.toHaveBeenCalled();
  });

  it('follows the network service', () => {
    const store = createNetworkStore();
    const network = createFakeNetwork();
    network.subscribe(store.getState().setOffline);
    network.setOffline(true);
    expect(store.getState().isOffline).toBe(true);
  });
});
