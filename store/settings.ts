import type { KeyValueStore } from '@/services/core-services';

const SETTINGS_KEY = 'settings';

export type CompletedScopeDays = 30 | 60 | 90 | 180;
export type Appearance = 'system' | 'light' | 'dark';

/** Settings belong to the device and are not synced. */
export interface Settings {
  completedScopeDays: CompletedScopeDays;
  appearance: Appearance;
  shouldUploadOnCellular: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  completedScopeDays: 30,
  appearance: 'system',
  shouldUploadOnCellular: false,
};

export async function loadSettings(preferences: KeyValueStore): Promise<Settings> {
  const json = await preferences.getItem(SETTINGS_KEY);
  return { ...DEFAULT_SETTINGS, ...JSON.parse(json ?? '{}') };
}

export function saveSettings(preferences: KeyValueStore, settings: Settings): Promise<void> {
  return preferences.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
