// Checks the output of `npm run build:phone` and the native configuration that Expo generates.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const MAX_ASSET_BYTES = 3_000_000;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  android: { manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> } };
  ios: { infoPlist: Record<string, unknown> };
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundles(): void {
  const { fileMetadata } = readJson<ExportMetadata>('dist/metadata.json');
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = readJson<{ sources: string[] }>(`dist/${bundle}.map`);
    const bundleBytes = statSync(`dist/${bundle}`).size;
    const assetBytes = assets.reduce((sum, asset) => sum + statSync(`dist/${asset.path}`).size, 0);
    console.log(`${platform}: bundle ${bundleBytes} bytes, assets ${assetBytes} bytes`);

    assert(
      sources.includes('/src/services/device/createDeviceServices.ts'),
      `${platform} lacks the device services.`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|bench|e2e)\//.test(source)),
      [],
    );
    assert(bundleBytes < MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
    assert(assetBytes < MAX_ASSET_BYTES, `${platform} assets exceed ${MAX_ASSET_BYTES} bytes.`);
  }
}

function readNativeConfig(): NativeConfig {
  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, expoArguments, { encoding: 'utf8' }))._internal
    .modResults;
}

function checkPrivacy({ android, ios }: NativeConfig): void {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0]?.$['android:allowBackup'], 'false');

  const purposeStrings = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(
    Object.fromEntries(purposeStrings),
    readJson<{ ios: object }>('locales/en.json').ios,
  );
}

checkBundles();
checkPrivacy(readNativeConfig());
