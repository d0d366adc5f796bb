import { useCallback, useEffect, useState } from 'react';

import { scheduleMidnightRefresh } from '@/store/todayStore';

import { useForeground } from './useForeground';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Loads the stored data and keeps the device state current. Returns true once loading has ended. */
export function useAppLifecycle(): boolean {
  const services = useServices();
  const { dataset, network, premium, today } = useStores();
  const [hasLaunched, setHasLaunched] = useState(false);
  const refreshEntitlement = useCallback(
    () => void premium.getState().refreshEntitlement(),
    [premium],
  );

  useEffect(() => {
    void Promise.all([dataset.getState().loadData(), premium.getState().loadEntitlement()]).then(
      () => {
        setHasLaunched(true);
        refreshEntitlement();
      },
    );
  }, [dataset, premium, refreshEntitlement]);

  useEffect(() => services.network.subscribe(network.getState().setOffline), [services, network]);
  useEffect(() => scheduleMidnightRefresh(today, services.clock), [services, today]);
  useEffect(() => today.subscribe(refreshEntitlement), [today, refreshEntitlement]);
  useEffect(() => network.subscribe(refreshEntitlement), [network, refreshEntitlement]);
  useForeground(today.getState().refreshToday);
  useForeground(refreshEntitlement);

  return hasLaunched;
}
