import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../../types/services';

/** Must match `dataDirectory` in `modules/intents/VoiceFiles.swift`. */
const DATA_DIRECTORY = 'evenwater';

export function createDeviceFiles(): FileStore {
  const root = new Directory(Paths.document, DATA_DIRECTORY);
  return {
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.text() : null;
    },

    async write(path, text) {
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      file.write(text);
    },

    async move(from, to) {
      await new File(root, from).move(new File(root, to), { overwrite: true });
    },

    async remove(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
    },

    async list(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
  };
}
