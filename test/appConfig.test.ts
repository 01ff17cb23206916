import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: {
        manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> };
      };
      ios: { infoPlist: object };
    };
  };
}

type NativeConfig = IntrospectedConfig['_internal']['modResults'];

function introspectConfig(projectDirectory: string): NativeConfig {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    projectDirectory,
    '--type',
    'introspect',
    '--json',
  ];
  const environment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const json = execFileSync(process.execPath, cliArguments, { encoding: 'utf8', env: environment });
  return (JSON.parse(json) as IntrospectedConfig)._internal.modResults;
}

function getGrantedPermissions({ android }: NativeConfig): unknown[] {
  return android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
}

const releaseConfig = introspectConfig('.');

test('the release manifest grants no permission', () => {
  expect(getGrantedPermissions(releaseConfig)).toEqual([]);
});

test('the release manifest disables Android cloud backup', () => {
  expect(releaseConfig.android.manifest.manifest.application).toMatchObject([
    { $: { 'android:allowBackup': 'false' } },
  ]);
});

test('the release Info.plist asks for no permission', () => {
  expect(
    Object.keys(releaseConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ).toEqual([]);
});

test('the dev manifest grants only INTERNET', () => {
  expect(getGrantedPermissions(introspectConfig('dev'))).toEqual(['android.permission.INTERNET']);
});
