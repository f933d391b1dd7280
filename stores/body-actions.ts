import { withChoice } from '../services/dosing/products';
import { waterBodySchema, type BodyDetails, type WaterBody } from '../types/body';
import type { ProductChoice } from '../types/products';
import type { Core } from './core';
import { findBody } from './state';

async function persistBody({ database, store }: Core, body: WaterBody): Promise<void> {
  await database.saveBody(body);
  store.setState((state) => ({
    bodies: findBody(state, body.id)
      ? state.bodies.map((other) => (other.id === body.id ? body : other))
      : [...state.bodies, body],
  }));
}

export async function saveProductChoice(
  core: Core,
  body: WaterBody,
  choice: ProductChoice,
): Promise<WaterBody> {
  const changed = { ...body, products: withChoice(body.products, choice) };
  await persistBody(core, changed);
  return changed;
}

export interface BodyActions {
  /** Upserts by `bodyId`, so a repeated call is idempotent. */
  saveBody(bodyId: string, details: BodyDetails): Promise<boolean>;
  deleteBody(bodyId: string): Promise<boolean>;
  selectBody(bodyId: string): void;
}

export function createBodyActions(core: Core): BodyActions {
  const selectBody = (activeBodyId: string): void =>
    core.saveSettingsInBackground({ activeBodyId });

  return {
    selectBody,

    saveBody: (id, details) =>
      core.runMutation(async () => {
        const existing = findBody(core.store.getState(), id) ?? {
          id,
          createdAt: new Date().toISOString(),
        };
        await persistBody(core, waterBodySchema.parse({ ...existing, ...details }));
        selectBody(id);
      }),

    deleteBody: (bodyId) =>
      core.runMutation(async () => {
        await core.database.removeBody(bodyId);
        core.store.setState(({ bodies, logs }) => ({
          bodies: bodies.filter(({ id }) => id !== bodyId),
          logs: Object.fromEntries(Object.entries(logs).filter(([id]) => id !== bodyId)),
        }));
      }),
  };
}
