import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

const { username } = userInfo();
const LOCAL_URLS = [
  `postgres://${username}@localhost/postgres?host=/var/run/postgresql`,
  `postgres://${username}@127.0.0.1/postgres`,
  'postgres://postgres@127.0.0.1/postgres',
];

interface TemporarySchema {
  client: Client;
  schema: string;
  /** A connection string whose search path is `schema`. */
  url: string;
  drop(): Promise<void>;
}

async function connectToServer(): Promise<{ client: Client; url: URL }> {
  const urls = process.env.TEST_DATABASE_URL ? [process.env.TEST_DATABASE_URL] : LOCAL_URLS;
  const errors: unknown[] = [];
  for (const url of urls) {
    const client = new Client(url);
    try {
      await client.connect();
      return { client, url: new URL(url) };
    } catch (error) {
      errors.push(error);
    }
  }
  throw new AggregateError(
    errors,
    'Cannot connect to PostgreSQL. Start it, or set TEST_DATABASE_URL.',
  );
}

export async function createTemporarySchema(): Promise<TemporarySchema> {
  const { client, url } = await connectToServer();
  const schema = `evenwater_test_${randomUUID().replaceAll('-', '')}`;
  await client.query(`CREATE SCHEMA ${schema}; SET search_path = ${schema}`);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return {
    client,
    schema,
    url: url.href,
    async drop() {
      await client.query(`DROP SCHEMA ${schema} CASCADE`);
      await client.end();
    },
  };
}
