import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../../dev/expo-cli';

const EXPORT_TIMEOUT_MS = 900_000;
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'evenwater-export-'));
const mappedDirectory = path.join(outputDirectory, 'mapped');
/** Without source maps the bytecode embeds its debug info, so this export is the larger one. */
const plainDirectory = path.join(outputDirectory, 'plain');

beforeAll(async () => {
  const formatFlags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', ...formatFlags, '--output-dir', mappedDirectory]);
  if (HAS_HERMES_COMPILER) await runExpo(['export', '--output-dir', plainDirectory]);
}, EXPORT_TIMEOUT_MS);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

const getBundlePath = (directory, platform) =>
  path.join(
    directory,
    readJson(path.join(directory, 'metadata.json')).fileMetadata[platform].bundle,
  );

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('has no module from dev/, test/ or server/', () => {
    const { sources } = readJson(`${getBundlePath(mappedDirectory, platform)}.map`);
    expect(sources).toContain('/services/device/files.ts');
    expect(sources.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
  });

  (HAS_HERMES_COMPILER ? test : test.skip)('is at most 5 MB of Hermes bytecode', () => {
    expect(statSync(getBundlePath(plainDirectory, platform)).size).toBeLessThanOrEqual(5_000_000);
  });
});
