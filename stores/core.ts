import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDatabase, type Database } from '../database/database';
import type { BodyLog, Settings, WaterTest } from '../types/records';
import type { Services } from '../types/services';
import { createInitialState, getLog, type AppState } from './state';

/** The dependencies and helpers shared by all action groups. */
export interface Core {
  services: Services;
  database: Database;
  store: StoreApi<AppState>;
  /** Runs `task` on the serial storage queue. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
  /** Enqueues `task` and sets `saveFailed` if it rejects. Resolves to true on success. */
  runTask(task: () => Promise<void>): Promise<boolean>;
  /** `runTask` for a change that the owner made. Success also clears `saveFailed`. */
  runMutation(task: () => Promise<void>): Promise<boolean>;
  updateLog(bodyId: string, update: (log: BodyLog) => Partial<BodyLog>): void;
  cacheTest(test: WaterTest): void;
  /** `saveTest` and `saveSettings` write, then update the state. Call them from a queued task. */
  saveTest(test: WaterTest): Promise<void>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
  /** Updates the state first, for values that stay valid if the write fails, such as `proOwned`. */
  saveSettingsInBackground(changes: Partial<Settings>): void;
}

export function createQueue(): Core['enqueue'] {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

export function createCore(services: Services): Core {
  const store = createStore<AppState>(() => createInitialState(services.locale.units));
  const database = createDatabase(services.files, (problem) => {
    const { problems } = store.getState();
    if (!problems.some(({ path }) => path === problem.path))
      store.setState({ problems: [...problems, problem] });
  });

  const cacheSettings = (changes: Partial<Settings>): void =>
    store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));

  const core: Core = {
    services,
    database,
    store,
    enqueue: createQueue(),

    async runTask(task) {
      try {
        await core.enqueue(task);
        return true;
      } catch {
        store.setState({ saveFailed: true });
        return false;
      }
    },

    async runMutation(task) {
      const isSaved = await core.runTask(task);
      if (isSaved && store.getState().saveFailed) store.setState({ saveFailed: false });
      return isSaved;
    },

    updateLog(bodyId, update) {
      store.setState((state) => {
        const log = getLog(state, bodyId);
        return { logs: { ...state.logs, [bodyId]: { ...log, ...update(log) } } };
      });
    },

    cacheTest(test) {
      core.updateLog(test.bodyId, ({ tests }) => ({
        tests: tests.some(({ id }) => id === test.id)
          ? tests.map((other) => (other.id === test.id ? test : other))
          : [test, ...tests],
      }));
    },

    async saveTest(test) {
      await database.tests.save(test);
      core.cacheTest(test);
    },

    async saveSettings(changes) {
      await database.settings.save({ ...store.getState().settings, ...changes });
      cacheSettings(changes);
    },

    saveSettingsInBackground(changes) {
      cacheSettings(changes);
      core.enqueue(() => core.saveSettings({})).catch(() => undefined);
    },
  };
  return core;
}
