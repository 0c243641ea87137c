import { z } from 'zod';
import { create } from 'zustand';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

const STORAGE_KEY = 'settings';
const PLA_DENSITY_GCM3 = 1.24;

/** Every field has a `catch` value, so an absent or invalid one resets only itself. */
const settingsSchema = z.object({
  backupDirectoryBookmark: z.string().nullable().catch(null),
  backupDirectoryName: z.string().nullable().catch(null),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  backupFailure: z
    .object({ failedAt: z.iso.datetime(), message: z.string() })
    .nullable()
    .catch(null),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  defaultDensity: z.number().positive().catch(PLA_DENSITY_GCM3),
  sort: z.enum(['name', 'dateAdded', 'rating']).catch('dateAdded'),
  cloudCopyDirectory: z
    .object({ bookmark: z.string(), name: z.string() })
    .nullable()
    .catch(null),
  isGroupedByDirectory: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Device-local settings. Outside React, read them with `useSettings.getState()`. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    // A value that is not a JSON object holds nothing to recover, and must not block launch.
    return DEFAULT_SETTINGS;
  }
}

export async function loadSettings(storage: KeyValueStorage): Promise<void> {
  useSettings.setState(parseSettings(await storage.getItem(STORAGE_KEY)));
}

/** Writes every later change to `storage`; returns the unsubscribe function. */
export function persistSettings(
  storage: KeyValueStorage,
  onError: (error: unknown) => void,
): () => void {
  return useSettings.subscribe(settings => {
    storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(onError);
  });
}
