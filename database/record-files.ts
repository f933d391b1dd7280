import { z } from 'zod/v3';
import type { FileProblem } from '../types/records';
import { parseJson, type AtomicFiles } from './atomic-files';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.number().int().min(1),
  record: z.unknown().optional(),
});

export type ProblemReporter = (problem: FileProblem) => void;

export interface RecordFiles<T> {
  /** Returns null if `path` is missing or unreadable. An unreadable file is reported. */
  read(path: string): Promise<T | null>;
  write(path: string, record: T): Promise<void>;
}

export const getJsonBaseNames = (names: string[]): string[] =>
  names.filter((name) => name.endsWith('.json')).map((name) => name.slice(0, -'.json'.length));

export function createRecordFiles<T>(
  files: AtomicFiles,
  record: FileProblem['record'],
  schema: z.ZodType<T, z.ZodTypeDef, unknown>,
  reportProblem: ProblemReporter,
): RecordFiles<T> {
  return {
    async read(path) {
      // A read error, such as invalid UTF-8, is reported as a damaged record.
      const text = await files.read(path).catch(() => '');
      if (text === null) return null;
      const envelope = envelopeSchema.safeParse(parseJson(text)).data;
      const isNewer = envelope !== undefined && envelope.version > FORMAT_VERSION;
      const parsed = isNewer ? undefined : schema.safeParse(envelope?.record).data;
      if (parsed === undefined)
        reportProblem({ path, record, cause: isNewer ? 'newer' : 'damaged' });
      return parsed ?? null;
    },

    write: (path, value) =>
      files.write(path, JSON.stringify({ version: FORMAT_VERSION, record: value })),
  };
}
