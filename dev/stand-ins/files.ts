import { openDB, type DBSchema } from 'idb';
import type { FileStore } from '../../types/services';

type EntryKey = [directory: string, name: string];

/** A directory is an entry whose value is null. */
interface FileSchema extends DBSchema {
  entries: { key: EntryKey; value: string | null };
}

function toEntryKey(path: string): EntryKey {
  const slashIndex = path.lastIndexOf('/');
  return [path.slice(0, Math.max(0, slashIndex)), path.slice(slashIndex + 1)];
}

/** IndexedDB sorts an array after every string, so `[]` is an upper bound for all names. */
const getChildRange = (directory: string): IDBKeyRange =>
  IDBKeyRange.bound([directory], [directory, []]);

export function createIndexedDbFiles(): FileStore {
  const connection = openDB<FileSchema>('evenwater', 1, {
    upgrade: (database) => void database.createObjectStore('entries'),
  });

  const files: FileStore = {
    read: async (path) => (await (await connection).get('entries', toEntryKey(path))) ?? null,

    async write(path, text) {
      const { store, done } = (await connection).transaction('entries', 'readwrite');
      const requests = [store.put(text, toEntryKey(path))];
      for (let [parent] = toEntryKey(path); parent !== ''; [parent] = toEntryKey(parent)) {
        requests.push(store.put(null, toEntryKey(parent)));
      }
      await Promise.all([...requests, done]);
    },

    async move(from, to) {
      const text = await files.read(from);
      if (text === null) throw new Error(`Cannot move "${from}": the file does not exist.`);
      const { store, done } = (await connection).transaction('entries', 'readwrite');
      await Promise.all([store.put(text, toEntryKey(to)), store.delete(toEntryKey(from)), done]);
    },

    async remove(path) {
      const { store, done } = (await connection).transaction('entries', 'readwrite');
      await Promise.all([
        store.delete(toEntryKey(path)),
        store.delete(getChildRange(path)),
        store.delete(IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`])),
        done,
      ]);
    },

    async list(path) {
      const keys = await (await connection).getAllKeys('entries', getChildRange(path));
      return keys.map(([, name]) => name);
    },
  };
  return files;
}
