import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';

const requiredText = z.string({ required_error: 'is not set' });

const createUrlSchema = (
  protocol: RegExp,
  description: string,
): z.ZodType<string, z.ZodTypeDef, string> =>
  requiredText.refine(
    (value) => URL.canParse(value) && protocol.test(value),
    `must be ${description}`,
  );

const createIntegerSchema = (min: number, max: number): z.ZodType<number, z.ZodTypeDef, string> =>
  requiredText
    .transform(Number)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `must be an integer from ${min} to ${max}`,
    );

/** A path whose file `parseContent` accepts. The error omits the cause, which can quote a key. */
function createFileSchema<T>(
  description: string,
  parseContent: (content: Buffer) => T,
): z.ZodType<T, z.ZodTypeDef, string> {
  return requiredText.transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue({ code: 'custom', message: `must be the path of ${description}` });
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const configSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:/, 'a postgres:// URL'),
  MODEL_BASE_URL: createUrlSchema(/^https?:/, 'an http(s) URL'),
  MODEL_NAME: requiredText,
  MODEL_API_KEY: z.string().optional(),
  APP_ID: z.string().default('app.evenwater'),
  APPLE_APP_ID: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
  APPLE_ISSUER_ID: requiredText,
  APPLE_KEY_ID: requiredText,
  APPLE_PRIVATE_KEY_FILE: createFileSchema('a PEM private key', (content) =>
    createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'an X.509 certificate',
    (content) => new X509Certificate(content).raw,
  ),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema('a service account key in JSON', (content) =>
    serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(content))),
  ),
  // No default is safe: too low puts all clients in one bucket, too high lets them spoof it.
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10),
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535).default('8787'),
  DAILY_QUOTA: createIntegerSchema(1, 1_000_000).default('40'),
  SANDBOX_DAILY_QUOTA: createIntegerSchema(1, 1_000_000).default('10'),
  ADDRESS_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000).default('60'),
});
export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every missing or invalid variable. A blank value counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
