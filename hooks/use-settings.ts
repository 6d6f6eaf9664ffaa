import { createContext, useEffect, useMemo, useState } from 'react';

import type { KeyValueStore } from '@/services/core-services';
import { loadSettings, saveSettings, type Settings } from '@/store/settings';

import { useRequiredContext } from './use-required-context';

export type { Appearance } from '@/store/settings';

export const COMPLETED_SCOPE_OPTIONS = [30, 60, 90, 180] as const;

export interface SettingsValue extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export const SettingsContext = createContext<SettingsValue | null>(null);

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** Loads the value for SettingsContext; null until it is read. */
export function useStoredSettings(preferences: KeyValueStore): SettingsValue | null {
  const [settings, setSettings] = useState<Settings | null>(null);
  useEffect(() => {
    void loadSettings(preferences).then(setSettings);
  }, [preferences]);

  return useMemo(
    () =>
      settings && {
        ...settings,
        updateSettings(changes) {
          const nextSettings = { ...settings, ...changes };
          setSettings(nextSettings);
          void saveSettings(preferences, nextSettings);
        },
      },
    [preferences, settings],
  );
}
