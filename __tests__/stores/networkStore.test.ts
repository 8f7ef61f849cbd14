import { useNetworkStore, watchNetwork } from '../../src/stores/networkStore';
import { network } from '../support/device/network';

const settled = () => new Promise(setImmediate);

test.each([
  [{ type: 'WIFI' }, { offline: false, metered: false }],
  [{ type: 'ETHERNET' }, { offline: false, metered: false }],
  [{ type: 'CELLULAR' }, { offline: false, metered: true }],
  [{ type: 'VPN' }, { offline: false, metered: true }],
  [{ isConnected: false }, { offline: true, metered: false }],
])('%j at launch is %j', async (state, expected) => {
  network.set(state);
  const stop = watchNetwork();
  await settled();
  expect(useNetworkStore.getState()).toEqual(expected);
  stop();
});

test('a change wins over the slower first read, and none counts after stopping', async () => {
  const stop = watchNetwork();
  network.set({ isConnected: false });
  await settled();
  stop();
  network.set({ isConnected: true });
  expect(useNetworkStore.getState().offline).toBe(true);
});
