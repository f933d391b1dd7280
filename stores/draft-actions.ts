import { createTimelineId } from '../database/timeline';
import { DOSE_LOOKBACK_MS, findDraft, hasTicks, getRecentDoses } from '../services/body-log';
import { planTreatment } from '../services/dosing/plan-treatment';
import { NORMAL_CONDITION, type Condition } from '../types/condition';
import { BLANK_READINGS, type Readings } from '../types/readings';
import type { WaterTest } from '../types/records';
import type { Core } from './core';
import { extendLog, matchSavedBefore } from './history-loading';
import { findBody, getLog } from './state';

export interface DraftActions {
  /** Applies `changes` to the state and persists them in the background. Creates a missing draft. */
  editDraft(
    bodyId: string,
    changes: { readings?: Partial<Readings>; condition?: Partial<Condition> },
  ): void;
  /** Preloads the tests within `DOSE_LOOKBACK_MS`, so that `planDraft` needs no file reads. */
  prepareDraft(bodyId: string): Promise<boolean>;
  /** Resolves to the planned draft, or to the reason why there is none. */
  planDraft(bodyId: string): Promise<WaterTest | 'nothingTested' | 'storageError'>;
}

export function createDraftActions(core: Core): DraftActions {
  const { store, services, database } = core;
  const getDraft = (bodyId: string): WaterTest | undefined =>
    findDraft(getLog(store.getState(), bodyId));
  const persistedDrafts = new WeakSet<WaterTest>();

  function createDraft(bodyId: string): WaterTest {
    const now = new Date();
    return {
      id: createTimelineId(now, services.createId(), getLog(store.getState(), bodyId).tests[0]?.id),
      bodyId,
      takenAt: now.toISOString(),
      state: 'draft',
      readings: BLANK_READINGS,
      condition: NORMAL_CONDITION,
      recentDoses: [],
      plan: null,
      aiAdvice: null,
    };
  }

  /** Keeps `draft` in the state even if the write fails. Consecutive edits coalesce into one write. */
  function saveDraftInBackground(draft: WaterTest): void {
    core.cacheTest(draft);
    void core.runMutation(async () => {
      const latest = getDraft(draft.bodyId);
      if (!latest || persistedDrafts.has(latest)) return;
      await database.tests.save(latest);
      persistedDrafts.add(latest);
    });
  }

  const prepareDraft = (bodyId: string): Promise<boolean> =>
    core.runTask(async () => {
      const draft = getDraft(bodyId);
      const takenMs = draft ? Date.parse(draft.takenAt) : Date.now();
      await extendLog(core, bodyId, matchSavedBefore(takenMs - DOSE_LOOKBACK_MS));
    });

  return {
    prepareDraft,

    editDraft(bodyId, changes) {
      const draft = getDraft(bodyId) ?? createDraft(bodyId);
      // Replanning from new readings would repeat the doses that are already ticked.
      if (hasTicks(draft)) return;
      if (draft.plan)
        store.setState(({ advice }) => ({ advice: { ...advice, [draft.id]: undefined } }));
      saveDraftInBackground({
        ...draft,
        readings: { ...draft.readings, ...changes.readings },
        condition: { ...draft.condition, ...changes.condition },
        plan: null,
        aiAdvice: null,
      });
    },

    async planDraft(bodyId) {
      if (!(await prepareDraft(bodyId))) return 'storageError';
      const state = store.getState();
      const [body, draft] = [findBody(state, bodyId), getDraft(bodyId)];
      if (!body || !draft) return 'nothingTested';
      if (hasTicks(draft)) return draft;

      const test = {
        ...draft,
        recentDoses: getRecentDoses(getLog(state, bodyId), Date.parse(draft.takenAt)),
      };
      const plan = planTreatment({
        ...test,
        body,
        units: state.settings.units,
        firstFill: false,
        previousSteps: [],
      });
      if ('refused' in plan) return plan.refused;
      const plannedDraft = { ...test, plan };
      saveDraftInBackground(plannedDraft);
      return plannedDraft;
    },
  };
}
