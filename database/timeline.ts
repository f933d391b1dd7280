import { getJsonBaseNames, type RecordFiles } from './record-files';
import type { AtomicFiles } from './atomic-files';

export const HISTORY_DIRECTORY = 'history';

/** Files read concurrently. The newest is read alone, because launch usually needs no other. */
const READ_AHEAD_COUNT = 6;

interface Entry {
  id: string;
  bodyId: string;
}

/**
 * An id that sorts by time, such as `2027-1799350652000-<unique>`. It sorts after `afterId` even
 * when the device clock has been set back.
 */
export function createTimelineId(at: Date, uniqueSuffix: string, afterId?: string): string {
  const timeMs = Math.max(at.getTime(), Number(afterId?.split('-')[1] ?? 0) + 1);
  return `${new Date(timeMs).getUTCFullYear()}-${String(timeMs).padStart(13, '0')}-${uniqueSuffix}`;
}

export interface Timeline<T> {
  /** Lazily reads the entries whose id sorts before `beforeId`, or all entries without it. */
  iterateNewestFirst(bodyId: string, beforeId?: string): AsyncGenerator<T, void>;
  save(entry: T): Promise<void>;
  remove(entry: Entry): Promise<void>;
}

/** Entries are sharded into one directory per year, which bounds the size of each listing. */
export function createTimeline<T extends Entry>(
  files: AtomicFiles,
  kind: 'tests' | 'drains',
  records: RecordFiles<T>,
): Timeline<T> {
  const getDirectory = (bodyId: string): string => `${HISTORY_DIRECTORY}/${bodyId}/${kind}`;
  const getPath = ({ id, bodyId }: Entry): string =>
    `${getDirectory(bodyId)}/${id.slice(0, 4)}/${id}.json`;

  return {
    async *iterateNewestFirst(bodyId, beforeId) {
      const selectNamesDescending = (names: string[]): string[] =>
        names
          .filter((name) => beforeId === undefined || name < beforeId)
          .sort()
          .reverse();
      const directory = getDirectory(bodyId);
      let batchSize = beforeId === undefined ? 1 : READ_AHEAD_COUNT;
      for (const year of selectNamesDescending(await files.list(directory))) {
        const ids = selectNamesDescending(
          getJsonBaseNames(await files.list(`${directory}/${year}`)),
        );
        while (ids.length > 0) {
          const paths = ids.splice(0, batchSize).map((id) => getPath({ id, bodyId }));
          for (const entry of await Promise.all(paths.map(records.read))) if (entry) yield entry;
          batchSize = READ_AHEAD_COUNT;
        }
      }
    },
    save: (entry) => records.write(getPath(entry), entry),
    remove: (entry) => files.remove(getPath(entry)),
  };
}
