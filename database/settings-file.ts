import type { Settings } from '../types/records';
import { getJsonBaseNames, type RecordFiles } from './record-files';
import type { AtomicFiles } from './atomic-files';

const SETTINGS_DIRECTORY = 'settings';

export interface SettingsFile {
  load(): Promise<Settings | null>;
  save(settings: Settings): Promise<void>;
}

/** Uses the lowest-numbered file that is readable or absent, so no unreadable file is overwritten. */
export function createSettingsFile(
  files: AtomicFiles,
  records: RecordFiles<Settings>,
): SettingsFile {
  async function findSettingsFile(): Promise<{ path: string; settings: Settings | null }> {
    const existingNames = getJsonBaseNames(await files.list(SETTINGS_DIRECTORY));
    for (let index = 1; ; index++) {
      const path = `${SETTINGS_DIRECTORY}/${index}.json`;
      if (!existingNames.includes(String(index))) return { path, settings: null };
      const settings = await records.read(path);
      if (settings) return { path, settings };
    }
  }

  return {
    load: async () => (await findSettingsFile()).settings,
    save: async (settings) => records.write((await findSettingsFile()).path, settings),
  };
}
