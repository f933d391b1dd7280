import {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const SHORTCUTS = [
  { action: 'balance', shortLabel: 'Balanced?', longLabel: 'Is my water balanced?' },
  { action: 'needs', shortLabel: 'Doses', longLabel: 'What does my water need?' },
  { action: 'drain', shortLabel: 'Log drain', longLabel: 'Log a drain and refill' },
];

const withLabelStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = SHORTCUTS.flatMap(({ action, shortLabel, longLabel }) => [
      { name: `shortcut_${action}_short`, value: shortLabel },
      { name: `shortcut_${action}_long`, value: longLabel },
    ]).map(AndroidConfig.Resources.buildResourceItem);
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withShortcutsXml: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const packageName = config.android?.package;
      const shortcut = SHORTCUTS.map(({ action }) => ({
        $: {
          'android:shortcutId': action,
          'android:enabled': 'true',
          'android:icon': '@mipmap/ic_launcher',
          'android:shortcutShortLabel': `@string/shortcut_${action}_short`,
          'android:shortcutLongLabel': `@string/shortcut_${action}_long`,
        },
        intent: {
          $: {
            'android:action': 'android.intent.action.VIEW',
            'android:data': `${config.scheme}://voice/${action}`,
            'android:targetPackage': packageName,
            'android:targetClass': `${packageName}.MainActivity`,
          },
        },
      }));
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
        xml: {
          shortcuts: {
            $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
            shortcut,
          },
        },
      });
      return mod;
    },
  ]);

const withManifestEntry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });

/** Adds a static launcher shortcut for each voice link. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withLabelStrings, withShortcutsXml, withManifestEntry]);

export default withAndroidShortcuts;
