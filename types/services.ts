import type { AdviceRequest, Entitlement, TrendsRequest } from './advice';
import type { UnitSystem } from './dose-step';

/** Files below the app's own folder. Paths are relative, with forward slashes. */
export interface FileStore {
  /** Null when there is no such file. */
  read(path: string): Promise<string | null>;
  /** Creates missing folders. Writes in place, so a crash can leave part of the text. */
  write(path: string, text: string): Promise<void>;
  /** Deletes the target first, so a crash can leave the source alone. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder, in any order. Empty when there is no such folder. */
  list(path: string): Promise<string[]>;
}

export interface Reminder {
  id: string;
  at: Date;
  title: string;
  text: string;
  bodyId: string;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question if it may still be asked. */
  requestPermission(): Promise<boolean>;
  /** Makes these the only scheduled reminders. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Removes scheduled reminders and those already on show. */
  clear(): Promise<void>;
  /** Reports the body of a tapped reminder. Returns a function that stops listening. */
  onOpen(listener: (bodyId: string) => void): () => void;
}

export type PurchaseResult = 'owned' | 'pending' | 'cancelled' | 'failed' | 'unreachable';
export type RestoreResult = 'owned' | 'pending' | 'notOwned' | 'cancelled' | 'unreachable';

export interface Billing {
  /** Whether this store shares the purchase with the buyer's family. */
  sharesWithFamily: boolean;
  /** Rejects when the store gives no answer, so that the last known state stands. */
  getStatus(): Promise<{ proOwned: boolean }>;
  /** The price as the store words it. Rejects when the store gives none. */
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Null without Pro. Rejects when the store gives no answer. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Reports an approval, a refund or a change in sharing. Returns a function that stops listening. */
  onChange(listener: () => void): () => void;
}

export type AdviceFailure = 'offline' | 'refused' | 'quota' | 'unavailable';
export type AdviceResult = { text: string } | { failure: AdviceFailure };

export interface AdviceBackend {
  getAdvice(request: AdviceRequest, entitlement: Entitlement): Promise<AdviceResult>;
  getTrendSummary(request: TrendsRequest, entitlement: Entitlement): Promise<AdviceResult>;
}

export interface VoiceAssistant {
  /** Has the system read the bodies' names from the snapshot again. */
  refreshBodyNames(): Promise<void>;
}

export interface Locale {
  decimalSeparator: '.' | ',';
  units: UnitSystem;
}

/** Everything outside the app's own code. An entry point builds these and hands them to the root. */
export interface Services {
  files: FileStore;
  reminders: Reminders;
  billing: Billing;
  advice: AdviceBackend;
  voice: VoiceAssistant;
  locale: Locale;
  appVersion: string;
  newId(): string;
}
