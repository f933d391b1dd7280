import type { FileStore } from '../types/services';

const TEMP_SUFFIX = '.new';

export type AtomicFiles = Omit<FileStore, 'move'>;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Crash-safe JSON files. Neither `FileStore.write` nor `FileStore.move` is atomic, so `write` creates
 * a temp file and moves it over the target, and `list` recovers the temp files in its directory.
 * Callers must serialize their calls.
 */
export function createAtomicFiles(files: FileStore): AtomicFiles {
  async function recoverTempFile(path: string): Promise<void> {
    // A write torn inside a multi-byte character fails to decode. The next write replaces it.
    const text = await files.read(path + TEMP_SUFFIX).catch(() => null);
    if (text === null) return;
    // No proper prefix of a JSON object is valid JSON, so a temp file that parses is complete.
    if (parseJson(text) === undefined) await files.remove(path + TEMP_SUFFIX);
    else await files.move(path + TEMP_SUFFIX, path);
  }

  return {
    read: (path) => files.read(path),

    async write(path, text) {
      // After a failed move, the temp file may be the only copy.
      await recoverTempFile(path);
      await files.write(path + TEMP_SUFFIX, text);
      await files.move(path + TEMP_SUFFIX, path);
    },

    async remove(path) {
      await files.remove(path + TEMP_SUFFIX);
      await files.remove(path);
    },

    async list(directory) {
      const names = await files.list(directory);
      const tempNames = names.filter((name) => name.endsWith(TEMP_SUFFIX));
      for (const name of tempNames)
        await recoverTempFile(`${directory}/${name.slice(0, -TEMP_SUFFIX.length)}`);
      return tempNames.length > 0 ? files.list(directory) : names;
    },
  };
}
