import { useAction } from '@/hooks/useAction';
import { useSettingsStore } from '@/hooks/useStores';
import type { Settings } from '@/types/settings';

interface SettingsControl {
  settings: Settings;
  /** Shows a failure as a toast. */
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function useSettings(): SettingsControl {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { runAction } = useAction();
  return { settings, saveSettings: (changes) => runAction(() => updateSettings(changes)) };
}
