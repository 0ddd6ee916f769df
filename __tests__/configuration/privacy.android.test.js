import {dependencies} from '../../package.json';
import linkingConfig from '../../react-native.config';
import {hasProjectFile, readProjectFile} from './projectFiles';

const mainManifest = readProjectFile(
  'android/app/src/main/AndroidManifest.xml',
);
const releaseManifest = readProjectFile(
  'android/app/src/release/AndroidManifest.xml',
);

function getPermissionElements(manifest) {
  return manifest.match(/<uses-permission[^>]*>/g) ?? [];
}

function isLinkedOnAndroid(packageName) {
  return linkingConfig.dependencies[packageName]?.platforms.android !== null;
}

test('declares no permission other than INTERNET', () => {
  expect(getPermissionElements(mainManifest)).toEqual([
    expect.stringContaining('"android.permission.INTERNET"'),
  ]);
});

test('removes both network permissions from the release', () => {
  expect(getPermissionElements(releaseManifest)).toEqual([
    expect.stringMatching(/\.INTERNET"\s+tools:node="remove"/),
    expect.stringMatching(/\.ACCESS_NETWORK_STATE"\s+tools:node="remove"/),
  ]);
});

test('links no npm package that declares a permission', () => {
  const manifests = Object.keys(dependencies)
    .filter(isLinkedOnAndroid)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasProjectFile)
    .map(readProjectFile);

  expect(manifests).not.toHaveLength(0);
  expect(manifests.flatMap(getPermissionElements)).toEqual([]);
});

test('disables cloud backup', () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
});
