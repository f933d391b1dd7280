import { EMPTY_LOG } from '../services/body-log';
import type { WaterBody } from '../types/body';
import type { UnitSystem } from '../types/dose-step';
import type { BodyLog, FileProblem, Settings } from '../types/records';
import type { AdviceResult, AiAccess, PriceState } from '../types/services';

export interface AppState {
  phase: 'loading' | 'ready' | 'failed';
  settings: Settings;
  bodies: WaterBody[];
  logs: Record<string, BodyLog>;
  problems: FileProblem[];
  /** The last mutation failed to write. */
  saveFailed: boolean;
  remindersAllowed: boolean;
  proPrice: PriceState;
  /** Backend responses since launch, keyed by test id or trend key. */
  advice: Record<string, AdviceResult | 'loading' | undefined>;
}

export const createInitialState = (units: UnitSystem): AppState => ({
  phase: 'loading',
  settings: {
    units,
    remindersOn: true,
    aiEnabled: true,
    aiConsent: false,
    proOwned: false,
    activeBodyId: null,
    seenProblems: [],
  },
  bodies: [],
  logs: {},
  problems: [],
  saveFailed: false,
  remindersAllowed: false,
  proPrice: 'loading',
  advice: {},
});

export const findBody = (state: AppState, bodyId: string | null): WaterBody | undefined =>
  state.bodies.find((body) => body.id === bodyId);

export const getActiveBody = (state: AppState): WaterBody | undefined =>
  findBody(state, state.settings.activeBodyId) ?? state.bodies[0];

export const getLog = (state: Pick<AppState, 'logs'>, bodyId: string): BodyLog =>
  state.logs[bodyId] ?? EMPTY_LOG;

export function getAiAccess({ settings }: AppState): AiAccess {
  if (!settings.aiEnabled) return 'hidden';
  if (!settings.proOwned) return 'locked';
  return settings.aiConsent ? 'open' : 'needsConsent';
}
