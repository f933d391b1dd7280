import {
  VOICE_INBOX_PATH,
  VOICE_SNAPSHOT_PATH,
  inboxEventSchema,
  type InboxEvent,
  type VoiceSnapshot,
} from '../types/voice';
import { getJsonBaseNames, type ProblemReporter } from './record-files';
import { parseJson, type AtomicFiles } from './atomic-files';

export interface VoiceFiles {
  saveSnapshot(snapshot: VoiceSnapshot): Promise<void>;
  /** Removes each event after `applyEvent` resolves. Delivery is at least once. */
  processInbox(applyEvent: (event: InboxEvent) => Promise<void>): Promise<void>;
}

export function createVoiceFiles(files: AtomicFiles, reportProblem: ProblemReporter): VoiceFiles {
  return {
    saveSnapshot: (snapshot) =>
      snapshot.bodies.length > 0
        ? files.write(VOICE_SNAPSHOT_PATH, JSON.stringify(snapshot))
        : files.remove(VOICE_SNAPSHOT_PATH),

    async processInbox(applyEvent) {
      for (const name of getJsonBaseNames(await files.list(VOICE_INBOX_PATH))) {
        const path = `${VOICE_INBOX_PATH}/${name}.json`;
        const text = await files.read(path).catch(() => null);
        const event = inboxEventSchema.safeParse(parseJson(text ?? '')).data;
        if (!event) {
          reportProblem({ path, record: 'drain', cause: 'damaged' });
          continue;
        }
        await applyEvent(event);
        await files.remove(path);
      }
    },
  };
}
