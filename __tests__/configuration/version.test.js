import {version} from '../../package.json';
import {readProjectFile} from './projectFiles';

test('sets the Android versionName to the package version', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

test('sets every iOS MARKETING_VERSION to the package version', () => {
  const xcodeProject = readProjectFile(
    'ios/Chapterline.xcodeproj/project.pbxproj',
  );

  expect(new Set(xcodeProject.match(/MARKETING_VERSION = .*/g))).toEqual(
    new Set([`MARKETING_VERSION = ${version};`]),
  );
});
