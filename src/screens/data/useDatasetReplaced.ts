import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStores, useToastStore } from '@/hooks/useStores';

/** Returns a function that shows the Collection with `message` once the data has been replaced. */
export function useDatasetReplaced(): (message: string) => void {
  const navigation = useNavigation();
  const { dataset } = useStores();
  const showToast = useToastStore((state) => state.showToast);
  const [wasReadable] = useState(dataset.getState().status === 'ready');
  return (message) => {
    // After unreadable storage, the navigator itself switches to the tabs.
    if (wasReadable) navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ message });
  };
}
