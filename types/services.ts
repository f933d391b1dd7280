import type { AdviceRequest, Entitlement, TrendsRequest } from './advice';
import type { UnitSystem } from './dose-step';

/** Files under the app's data directory. Paths are relative, with forward slashes. */
export interface FileStore {
  /** Returns null if `path` does not exist. */
  read(path: string): Promise<string | null>;
  /** Creates missing directories. Not atomic: a crash can leave a prefix of `text`. */
  write(path: string, text: string): Promise<void>;
  /** Not atomic: deletes `to` first, so a crash can leave only `from`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a directory recursively. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** The entry names of a directory, in any order. Empty if `path` does not exist. */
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
  /** Shows the system permission prompt if it can still be shown. */
  requestPermission(): Promise<boolean>;
  /** Opens the system settings if the prompt can no longer be shown. Otherwise does nothing. */
  openSettingsIfBlocked(): Promise<void>;
  /** Makes these the only scheduled reminders. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Removes scheduled and delivered reminders. */
  clear(): Promise<void>;
  /** Calls `listener` when a reminder is tapped. Returns an unsubscribe function. */
  onOpen(listener: (bodyId: string) => void): () => void;
}

export type PurchaseResult = 'owned' | 'pending' | 'cancelled' | 'failed' | 'unreachable';
export type RestoreResult = 'owned' | 'pending' | 'notOwned' | 'cancelled' | 'unreachable';

export type PriceState = 'loading' | 'unreachable' | { text: string };

export interface Billing {
  /** Whether this store shares the purchase with the buyer's family. */
  sharesWithFamily: boolean;
  /** Rejects if the store is unreachable. */
  getStatus(): Promise<{ proOwned: boolean }>;
  /** The store's localized price. Rejects if the store is unreachable or lacks the product. */
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Null without Pro. Rejects if the store is unreachable. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Calls `listener` on an approval, refund or sharing change. Returns an unsubscribe function. */
  onChange(listener: () => void): () => void;
}

export type AiAccess = 'hidden' | 'locked' | 'needsConsent' | 'open';

export type AdviceFailure = 'offline' | 'refused' | 'quota' | 'unavailable';
export type AdviceResult = { text: string } | { failure: AdviceFailure };

export interface AdviceBackend {
  getAdvice(request: AdviceRequest, entitlement: Entitlement): Promise<AdviceResult>;
  getTrendSummary(request: TrendsRequest, entitlement: Entitlement): Promise<AdviceResult>;
}

export interface VoiceAssistant {
  /** Makes the system reload the body names from the snapshot. */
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
  createId(): string;
}
