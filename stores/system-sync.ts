import { shallow } from 'zustand/vanilla/shallow';
import { hasTicks, findLatestSaved } from '../services/body-log';
import { getUpcomingReminders, getReminderId } from '../services/reminders';
import { buildVoiceReplies } from '../services/wording/voice';
import type { WaterBody } from '../types/body';
import type { BodyLog } from '../types/records';
import { createQueue, type Core } from './core';
import { getLog, type AppState } from './state';

const getBodyEntries = (state: AppState): { body: WaterBody; log: BodyLog }[] =>
  state.bodies.map((body) => ({ body, log: getLog(state, body.id) }));

/** Syncs the reminders and the voice snapshot on state changes. The result forces a full sync. */
export function subscribeSystemSync({ store, database, services, enqueue }: Core): () => void {
  const enqueueReminderTask = createQueue();

  const saveSnapshot = (): Promise<void> =>
    enqueue(() => {
      const bodies = getBodyEntries(store.getState()).map(({ body, log }) => ({
        id: body.id,
        name: body.name,
        reminderId: getReminderId(body.id),
        replies: buildVoiceReplies(body, log, new Date()),
      }));
      return database.voice.saveSnapshot({ version: 1, bodies });
    });

  const scheduleReminders = (): Promise<void> =>
    enqueueReminderTask(() => {
      const state = store.getState();
      if (state.bodies.length === 0) return services.reminders.clear();
      const isEnabled = state.settings.remindersOn && state.remindersAllowed;
      return services.reminders.replaceAll(
        isEnabled ? getUpcomingReminders(getBodyEntries(state), new Date()) : [],
      );
    });

  /** Each job, with the parts of the state that it depends on. */
  const jobs = [
    {
      run: saveSnapshot,
      getInputs: (state: AppState): unknown[] =>
        getBodyEntries(state).flatMap(({ body, log }) => {
          const latest = findLatestSaved(log);
          const newer = log.tests.filter((test) => !latest || test.id > latest.id);
          return [body, log.lastDrain, latest, ...newer.filter(hasTicks)];
        }),
    },
    {
      // The system reads the names from the snapshot, so this waits for the queued snapshot write.
      run: () => enqueue(async () => undefined).then(() => services.voice.refreshBodyNames()),
      getInputs: (state: AppState): unknown[] => state.bodies.map(({ name }) => name),
    },
    {
      run: scheduleReminders,
      getInputs: (state: AppState): unknown[] => [
        state.settings.remindersOn && state.remindersAllowed,
        ...getBodyEntries(state).flatMap(({ body, log }) => [body, log.lastDrain?.id]),
      ],
    },
  ];
  const lastInputs = new Map<unknown, unknown[]>();

  function runChangedJobs(state: AppState): void {
    if (state.phase !== 'ready') return;
    for (const job of jobs) {
      const inputs = job.getInputs(state);
      if (shallow(inputs, lastInputs.get(job))) continue;
      lastInputs.set(job, inputs);
      // Jobs are idempotent, so a failed one is retried on the next state change.
      job.run().catch(() => lastInputs.delete(job));
    }
  }

  store.subscribe(runChangedJobs);
  return () => {
    lastInputs.clear();
    runChangedJobs(store.getState());
  };
}
