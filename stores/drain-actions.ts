import { createTimelineId } from '../database/timeline';
import { isJustLogged } from '../services/drain-schedule';
import { getOpenFirstFill, planFirstFill } from '../services/first-fill';
import { setPortionsDone } from '../services/plan-progress';
import type { WaterBody } from '../types/body';
import type { Plan } from '../types/plan';
import type { ProductChoice } from '../types/products';
import type { DrainEvent } from '../types/records';
import { saveProductChoice } from './body-actions';
import type { Core } from './core';
import { readLastDrain } from './history-loading';
import { requestReminderPermission } from './settings-actions';
import { findBody, getLog } from './state';

export interface DrainActions {
  logDrain(bodyId: string, at: Date, source: DrainEvent['source']): Promise<boolean>;
  undoDrain(drain: DrainEvent): Promise<boolean>;
  tickFirstFill(bodyId: string, order: number, portionsDone: number): Promise<boolean>;
  changeFirstFillProduct(bodyId: string, choice: ProductChoice): Promise<boolean>;
  /** Imports the drain events that App Intents wrote to the inbox. */
  applyVoiceInbox(): Promise<boolean>;
}

export function createDrainActions(core: Core): DrainActions {
  const { store, database } = core;
  const getLastDrain = (bodyId: string): DrainEvent | null =>
    getLog(store.getState(), bodyId).lastDrain;

  async function persistDrain(drain: DrainEvent): Promise<void> {
    await database.drains.save(drain);
    core.updateLog(drain.bodyId, ({ lastDrain }) => ({
      lastDrain: lastDrain && lastDrain.id > drain.id ? lastDrain : drain,
    }));
  }

  // The drain id is derived from the event, so a redelivered event is idempotent.
  const processInbox = (): Promise<void> =>
    database.voice.processInbox(async ({ id: eventId, bodyId, at }) => {
      const id = createTimelineId(new Date(at), eventId);
      if (!findBody(store.getState(), bodyId) || getLastDrain(bodyId)?.id === id) return;
      await persistDrain({ id, bodyId, at, source: 'voice', firstFill: null });
    });

  const mutateFirstFill = (
    bodyId: string,
    revisePlan: (plan: Plan, body: WaterBody) => Plan | Promise<Plan | null>,
  ): Promise<boolean> =>
    core.runMutation(async () => {
      const state = store.getState();
      const [body, log] = [findBody(state, bodyId), getLog(state, bodyId)];
      const plan = body && getOpenFirstFill(body, log, state.settings.units, new Date());
      if (plan && log.lastDrain)
        await persistDrain({ ...log.lastDrain, firstFill: await revisePlan(plan, body) });
    });

  return {
    async logDrain(bodyId, at, source) {
      const isSaved = await core.runMutation(async () => {
        if (isJustLogged(getLastDrain(bodyId), at) || !findBody(store.getState(), bodyId)) return;
        const id = createTimelineId(at, core.services.createId());
        await persistDrain({ id, bodyId, at: at.toISOString(), source, firstFill: null });
      });
      const hasDueDate = findBody(store.getState(), bodyId)?.type !== 'pool';
      if (isSaved && hasDueDate) await requestReminderPermission(core);
      return isSaved;
    },

    undoDrain: (drain) =>
      core.runMutation(async () => {
        // An inbox event that failed to be removed would recreate the drain.
        if (drain.source === 'voice') await processInbox();
        await database.drains.remove(drain);
        const lastDrain = await readLastDrain(database, drain.bodyId);
        core.updateLog(drain.bodyId, () => ({ lastDrain }));
      }),

    tickFirstFill: (bodyId, order, portionsDone) =>
      mutateFirstFill(bodyId, (plan) => setPortionsDone(plan, order, portionsDone, new Date())),

    changeFirstFillProduct: (bodyId, choice) =>
      mutateFirstFill(bodyId, async (plan, body) =>
        planFirstFill(
          await saveProductChoice(core, body, choice),
          store.getState().settings.units,
          plan.steps,
        ),
      ),

    applyVoiceInbox: () => core.runTask(processInbox),
  };
}
