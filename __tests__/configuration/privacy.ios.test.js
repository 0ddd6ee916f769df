import {readProjectFile} from './projectFiles';

const privacyManifest = readProjectFile(
  'ios/Chapterline/PrivacyInfo.xcprivacy',
);

test('declares no collected data', () => {
  expect(privacyManifest).toMatch(
    /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

test('declares no tracking', () => {
  expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('excludes Application Support from backup at launch', () => {
  const appDelegate = readProjectFile('ios/Chapterline/AppDelegate.swift');

  expect(appDelegate).toMatch(/^\s*excludeApplicationSupportFromBackup\(\)$/m);
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});
