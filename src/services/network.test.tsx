import { addEventListener, configure } from '@react-native-community/netinfo';

import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('createDeviceNetwork', () => {
  it('disables the reachability request before any listener exists', () => {
    createDeviceNetwork();
    expect(jest.mocked(configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
    expect(addEventListener).not.toHaveBeenCalled();
  });

  // With the reachability request disabled, iOS always reports `isInternetReachable: false`.
  it.each([
    [true, false],
    [false, true],
    [false, null],
  ])('reports isOffline %s for isConnected %s', (expectedIsOffline, isConnected) => {
    const listener = jest.fn();
    createDeviceNetwork().subscribe(listener);
    const [emitState] = jest.mocked(addEventListener).mock.calls[0];
    emitState({ isConnected, isInternetReachable: false });
    expect(listener).toHaveBeenCalledWith(expectedIsOffline);
  });

  it('removes the listener on unsubscribe', () => {
    const removeListener = jest.fn();
    jest.mocked(addEventListener).mockReturnValue(removeListener);
    const unsubscribe = createDeviceNetwork().subscribe(jest.fn());
    unsubscribe();
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
