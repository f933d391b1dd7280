import { requireOptionalNativeModule } from 'expo';
import type { VoiceAssistant } from '../../types/services';

/** Implemented by `modules/intents/EvenwaterIntents.swift`. */
interface IntentsModule {
  updateShortcutParameters(): Promise<void>;
}

export function createDeviceVoice(): VoiceAssistant {
  // The module is absent on Android, whose static shortcuts contain no body names.
  const intents = requireOptionalNativeModule<IntentsModule>('EvenwaterIntents');
  return { refreshBodyNames: async () => intents?.updateShortcutParameters() };
}
