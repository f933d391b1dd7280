import { randomUUID } from 'node:crypto';
import { findLatestSaved } from '../../services/body-log';
import { createApp } from '../../stores/create-app';
import { MemoryFiles } from './memory-files';

export const TUB_DETAILS = {
  name: 'Spa',
  type: 'hotTub',
  volumeLitres: 1500,
  displayUnit: 'litres',
  sanitizer: 'chlorine',
  fillSource: 'city',
  bathers: 2,
  usesPerWeek: 7,
  ozoneOrUv: false,
  ranges: {},
};

export const BALANCED_READINGS = { freeCl: 4, pH: 7.5, alkalinity: 100 };
/** Gives three steps: bicarbonate, acid and chlorine. */
export const ADJUST_READINGS = { freeCl: 1, pH: 8, alkalinity: 60 };

/** Resolves after all queued storage and sync tasks, which use only microtasks. */
export const flushTasks = () => new Promise((resolve) => setImmediate(resolve));

export const setClock = (isoTime) =>
  jest.useFakeTimers({ now: new Date(isoTime), doNotFake: ['setImmediate', 'nextTick'] });

function createTestServices(files) {
  const reminders = {
    isGranted: true,
    scheduled: [],
    isAllowed: async () => reminders.isGranted,
    requestPermission: jest.fn(async () => reminders.isGranted),
    replaceAll: async (list) => void (reminders.scheduled = list),
    clear: async () => void (reminders.scheduled = []),
  };
  return {
    files,
    reminders,
    billing: {
      getStatus: jest.fn().mockRejectedValue(new Error('The store is unreachable.')),
      getEntitlement: jest.fn().mockResolvedValue({ store: 'apple', token: 'test-token' }),
      purchase: jest.fn().mockResolvedValue('owned'),
      restore: jest.fn(),
    },
    advice: {
      getAdvice: jest.fn().mockResolvedValue({ text: 'Fixed advice.' }),
      getTrendSummary: jest.fn().mockResolvedValue({ text: 'Fixed summary.' }),
    },
    voice: { refreshBodyNames: jest.fn().mockResolvedValue() },
    locale: { decimalSeparator: '.', units: 'us' },
    createId: randomUUID,
  };
}

/** Launches the real store on `files`. The helpers act on the body with id `tub`. */
export async function launchApp(files = new MemoryFiles()) {
  const services = createTestServices(files);
  const { store, actions } = createApp(services);
  await actions.launch();
  await flushTasks();

  const app = {
    ...services,
    actions,
    getState: store.getState,
    getLog: () => store.getState().logs.tub,
    getLatestTest: () => findLatestSaved(app.getLog()),

    async planTest(readings, condition) {
      actions.editDraft('tub', { readings, condition });
      return actions.planDraft('tub');
    },

    async saveTest(readings, condition) {
      await actions.finishTest(await app.planTest(readings, condition), 'saved');
      await flushTasks();
      return app.getLatestTest();
    },

    async restart() {
      await flushTasks();
      return launchApp(files.clone());
    },
  };
  return app;
}

export async function launchWithTub(details = {}) {
  const app = await launchApp();
  await app.actions.saveBody('tub', { ...TUB_DETAILS, ...details });
  await flushTasks();
  return app;
}
