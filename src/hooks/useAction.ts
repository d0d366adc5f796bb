import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from './useErrorText';
import { useToastStore } from './useStores';

interface ActionRunner {
  isRunning: boolean;
  /** Ignores the call while another runs, so a double tap acts once. Shows a failure as a toast. */
  runAction: (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;
}

export function useAction(): ActionRunner {
  const { t } = useTranslation();
  const describeError = useErrorText();
  const showToast = useToastStore((state) => state.showToast);
  const hideToast = useToastStore((state) => state.hideToast);
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot be state.
  const isRunningRef = useRef(false);

  async function runAction(
    action: () => Promise<unknown>,
    failureMessage: string = t('error.saveFailed'),
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    hideToast();
    try {
      await action();
    } catch (error) {
      showToast({ message: describeError(error) ?? failureMessage, isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
