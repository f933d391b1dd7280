import { XML } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../../dev/expo-cli';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'evenwater-prebuild-'));
const resolvePath = (file) => path.join(projectDirectory, file);
const readText = (file) => readFileSync(resolvePath(file), 'utf8');
const readAndroidXml = (file) =>
  XML.readXMLAsync({ path: resolvePath(`android/app/src/main/${file}`) });

beforeAll(async () => {
  for (const entry of ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules']) {
    cpSync(entry, resolvePath(entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  await runExpo(['prebuild', projectDirectory, '--no-install']);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  test('the intents are in the app target', () => {
    const project = readText('ios/Evenwater.xcodeproj/project.pbxproj');
    const [, groupId] =
      /product-type\.application";\s+fileSystemSynchronizedGroups = \(\s+(\w+)/.exec(project);
    const [, groupPath] = new RegExp(`${groupId} [^\\n]*= \\{.*?path = (.*?);`, 's').exec(project);
    expect(readText(`ios/${groupPath}/WaterIntents.swift`).match(/\w+(?=: AppIntent )/g)).toEqual([
      'CheckBalanceIntent',
      'GetNeedsIntent',
      'LogDrainIntent',
    ]);
  });

  test('the app adopts the scene life cycle', () => {
    expect(readText('ios/Evenwater/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  test('the app has no entitlement', () => {
    expect(readText('ios/Evenwater/Evenwater.entitlements')).toContain('<dict/>');
  });

  test('the app declares no privacy permission or background mode', () => {
    expect(readText('ios/Evenwater/Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });
});

describe('Android', () => {
  test('the main activity declares the shortcuts', async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    expect(manifest.application[0].activity[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    });
  });

  test('the shortcuts open the three voice links', async () => {
    const { shortcuts } = await readAndroidXml('res/xml/shortcuts.xml');
    expect(shortcuts.shortcut.map(({ intent }) => intent[0].$['android:data'])).toEqual([
      'evenwater://voice/balance',
      'evenwater://voice/needs',
      'evenwater://voice/drain',
    ]);
  });

  test('the app manifest requests only the internet permission', async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(requested.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
  });

  test('the splash screen has a dark variant', () => {
    expect(
      existsSync(
        resolvePath('android/app/src/main/res/drawable-night-xhdpi/splashscreen_logo.png'),
      ),
    ).toBe(true);
  });
});
