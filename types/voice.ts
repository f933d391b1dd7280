import { z } from 'zod/v3';
import { idSchema } from './body';

/** The files that the app and the App Intents in `modules/` pass to each other. */
export const VOICE_SNAPSHOT_PATH = 'voice/snapshot.json';
export const VOICE_INBOX_PATH = 'voice/inbox';

export const VOICE_ACTIONS = ['balance', 'needs', 'drain'] as const;
export type VoiceAction = (typeof VOICE_ACTIONS)[number];

export interface VoiceReplies extends Record<VoiceAction, string> {
  /** Answers both questions while a drain event for the body waits in the inbox. */
  afterDrain: string;
}

/** There is no snapshot while there is no body. */
export interface VoiceSnapshot {
  version: 1;
  bodies: {
    id: string;
    name: string;
    /** The identifier of the body's drain notification. */
    reminderId: string;
    replies: VoiceReplies;
  }[];
}

/** One drain, in `<id>.json` in the inbox. */
export const inboxEventSchema = z.object({
  version: z.literal(1),
  id: z.string().uuid(),
  bodyId: idSchema,
  at: z.string().datetime(),
});
export type InboxEvent = z.infer<typeof inboxEventSchema>;
