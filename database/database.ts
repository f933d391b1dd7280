import { waterBodySchema, type WaterBody } from '../types/body';
import {
  drainEventSchema,
  settingsSchema,
  waterTestSchema,
  type DrainEvent,
  type WaterTest,
} from '../types/records';
import type { FileStore } from '../types/services';
import { createRecordFiles, getJsonBaseNames, type ProblemReporter } from './record-files';
import { createAtomicFiles } from './atomic-files';
import { createSettingsFile, type SettingsFile } from './settings-file';
import { HISTORY_DIRECTORY, createTimeline, type Timeline } from './timeline';
import { createVoiceFiles, type VoiceFiles } from './voice-files';

const BODIES_DIRECTORY = 'bodies';

/** While this marker file exists, every other file is logically deleted. */
const ERASE_MARKER_PATH = 'erasing';

export interface Database {
  /** Completes any interrupted deletion, then returns the bodies in `createdAt` order. */
  open(): Promise<WaterBody[]>;
  saveBody(body: WaterBody): Promise<void>;
  removeBody(bodyId: string): Promise<void>;
  eraseAll(): Promise<void>;
  settings: SettingsFile;
  tests: Timeline<WaterTest>;
  drains: Timeline<DrainEvent>;
  voice: VoiceFiles;
}

export function createDatabase(store: FileStore, reportProblem: ProblemReporter): Database {
  const files = createAtomicFiles(store);
  const bodies = createRecordFiles(files, 'body', waterBodySchema, reportProblem);
  const getBodyPath = (bodyId: string): string => `${BODIES_DIRECTORY}/${bodyId}.json`;

  async function completeErase(): Promise<void> {
    for (const name of await store.list(''))
      if (name !== ERASE_MARKER_PATH) await store.remove(name);
    await store.remove(ERASE_MARKER_PATH);
  }

  return {
    async open() {
      if ((await store.read(ERASE_MARKER_PATH)) !== null) await completeErase();
      const [names, withHistory] = await Promise.all([
        files.list(BODIES_DIRECTORY),
        files.list(HISTORY_DIRECTORY),
      ]);
      const ids = getJsonBaseNames(names);
      const orphanIds = withHistory.filter(
        (id) => !names.some((name) => name.startsWith(`${id}.`)),
      );
      for (const id of orphanIds) await store.remove(`${HISTORY_DIRECTORY}/${id}`);
      const records = await Promise.all(ids.map((id) => bodies.read(getBodyPath(id))));
      return records
        .filter((body) => body !== null)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    },

    saveBody: (body) => bodies.write(getBodyPath(body.id), body),

    async removeBody(bodyId) {
      await files.remove(getBodyPath(bodyId));
      // Removing the body file commits the deletion. `open` removes any orphaned history.
      await store.remove(`${HISTORY_DIRECTORY}/${bodyId}`).catch(() => undefined);
    },

    async eraseAll() {
      // The marker write fails on a full disk, where the erase must still proceed.
      await store.write(ERASE_MARKER_PATH, '').catch(() => undefined);
      await completeErase();
    },

    settings: createSettingsFile(
      files,
      createRecordFiles(files, 'settings', settingsSchema, reportProblem),
    ),
    tests: createTimeline(
      files,
      'tests',
      createRecordFiles(files, 'test', waterTestSchema, reportProblem),
    ),
    drains: createTimeline(
      files,
      'drains',
      createRecordFiles(files, 'drain', drainEventSchema, reportProblem),
    ),
    voice: createVoiceFiles(files, reportProblem),
  };
}
