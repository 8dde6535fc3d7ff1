import {
  androidFileFaults,
  backupFaults,
  dependencyFaults,
  permissionFaults,
} from '../../scripts/check-phone/android';
import { bundleFaults } from '../../scripts/check-phone/bundle';
import { iosFileFaults, iosPrivacyFaults } from '../../scripts/check-phone/ios';
import { readProject } from '../../scripts/check-phone/project';
import { linkedLibraries } from '../../scripts/check-phone/tools';
import { ANDROID_PERMISSIONS } from '../../src/model/permissions';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const KOTLIN = `${MAIN}/java/com/privacynotes/mobile`;
const IOS = 'ios/PrivacyNotes';
const XCODE = `${IOS}.xcodeproj/project.pbxproj`;
const ASSETS = `${IOS}/Images.xcassets`;

const project = readProject();
const libraries = linkedLibraries();

function faultsOf(files, linked = libraries) {
  return [
    ...new Set([
      ...permissionFaults(files, linked, ANDROID_PERMISSIONS),
      ...backupFaults(files),
      ...androidFileFaults(files),
      ...dependencyFaults(files),
      ...iosPrivacyFaults(files),
      ...iosFileFaults(files),
    ]),
  ];
}

const edited = (path, from, to) =>
  new Map(project).set(path, project.get(path).replace(from, to));
const without = path => new Map([...project].filter(([kept]) => kept !== path));
const added = path => new Map(project).set(path, '');
const withInfoKey = key =>
  edited(`${IOS}/Info.plist`, '<dict>', `<dict><key>${key}</key><true/>`);

describe('the native projects', () => {
  test('pass every rule as they are', () => {
    expect(faultsOf(project)).toEqual([]);
  });

  test('keep nothing of the template, and no debug key', () => {
    const leftovers = [...project].filter(entry =>
      /hello ?(world|app)|org\.reactjs|signingConfigs\.debug/i.test(
        entry.join(),
      ),
    );
    expect(leftovers.map(([path]) => path)).toEqual([]);
  });

  test.each([
    [
      'The release has INTERNET',
      without('android/app/src/release/AndroidManifest.xml'),
    ],
    [
      'The release has VIBRATE',
      edited(MANIFEST, 'VIBRATE" tools:node="remove"', 'VIBRATE"'),
    ],
    [
      'Settings explains WAKE_LOCK',
      edited(MANIFEST, 'WAKE_LOCK"', '$& tools:node="remove"'),
    ],
    [
      '@notifee/react-native declares VIBRATE',
      edited(MANIFEST, /<.*VIBRATE.*>/, '<!-- $& -->'),
    ],
    [
      'react-native-blob-util declares ACCESS_WIFI_STATE',
      edited(MANIFEST, /<.*WIFI.*>/, ''),
    ],
    [
      'android:allowBackup must be "false"',
      edited(MANIFEST, 'allowBackup="false"', 'allowBackup="true"'),
    ],
    [
      'device-transfer does not exclude the file domain',
      edited(
        `${MAIN}/res/xml/data_extraction_rules.xml`,
        /(<device-transfer>.*)<exclude domain="file".*?>/s,
        '$1',
      ),
    ],
    [
      'names drawable/ic_shortcut_audio',
      without(`${MAIN}/res/drawable/ic_shortcut_audio.xml`),
    ],
    [
      'names string/shortcut_text,',
      edited(`${MAIN}/res/values/strings.xml`, '"shortcut_text"', '"other"'),
    ],
    ['names bool/mirrored', without(`${MAIN}/res/values/bools.xml`)],
    ['names .MainActivity', without(`${KOTLIN}/MainActivity.kt`)],
    [
      'names .edges.ScreenEdgesModule',
      without(`${KOTLIN}/edges/ScreenEdgesModule.kt`),
    ],
    [
      'MainActivity.kt imports androidx.core.splashscreen,',
      edited('android/app/build.gradle', /.*core-splashscreen/, '// $&'),
    ],
    [
      'MainActivity.kt imports androidx.biometric,',
      edited(
        `${KOTLIN}/MainActivity.kt`,
        /^import/m,
        'import androidx.biometric.BiometricPrompt\n$&',
      ),
    ],
    [
      'must not set NSCameraUsageDescription',
      withInfoKey('NSCameraUsageDescription'),
    ],
    ['must not set UIFileSharingEnabled', withInfoKey('UIFileSharingEnabled')],
    [
      'lacks NSMicrophoneUsageDescription',
      edited(`${IOS}/Info.plist`, 'NSMicrophoneUsageDescription', 'Other'),
    ],
    [
      'must rule out tracking',
      edited(`${IOS}/PrivacyInfo.xcprivacy`, '<false/>', '<true/>'),
    ],
    [
      'must declare no collected data',
      edited(
        `${IOS}/PrivacyInfo.xcprivacy`,
        '<array/>',
        '<array><dict/></array>',
      ),
    ],
    [`names ${IOS}/SceneDelegate.swift`, without(`${IOS}/SceneDelegate.swift`)],
    [
      "Extra.swift is not in the Xcode project's Sources",
      added(`${IOS}/Extra.swift`),
    ],
    [
      "PNAudioSession.mm is not in the Xcode project's Sources",
      edited(XCODE, /.*PNAudioSession.mm in Sources \*\/,/, ''),
    ],
    [
      "nl.lproj/InfoPlist.strings is not in the Xcode project's Resources",
      added(`${IOS}/nl.lproj/InfoPlist.strings`),
    ],
    [
      'AppIcon.appiconset/dark.png, which is missing',
      without(`${ASSETS}/AppIcon.appiconset/dark.png`),
    ],
    [
      'LaunchMark.imageset/Contents.json, which is missing',
      without(`${ASSETS}/LaunchMark.imageset/Contents.json`),
    ],
  ])('fail with: %s', (fault, broken) => {
    expect(faultsOf(broken)).toEqual([expect.stringContaining(fault)]);
  });

  test('fail when a new library brings a permission', () => {
    const manifests = [
      '<manifest><uses-permission-sdk-23\n android:name="android.permission.CAMERA"/></manifest>',
    ];
    expect(faultsOf(project, [{ name: 'scanner', manifests }])).toEqual([
      'scanner declares CAMERA, which is neither kept nor removed',
    ]);
  });
});

describe('a bundle', () => {
  const modules = [
    'index.js',
    'App.tsx',
    'src/model/note.ts',
    'node_modules/a/dev/index.js',
  ];

  test('passes with shipped code only, up to 6 MB', () => {
    expect(bundleFaults({ modules, bytecodeBytes: 6_000_000 })).toEqual([]);
  });

  test('fails when its modules cannot be told', () => {
    expect(bundleFaults({ modules: [], bytecodeBytes: 1 })).toEqual([
      expect.stringContaining('does not list index.js'),
    ]);
  });

  test('fails past 6 MB', () => {
    expect(bundleFaults({ modules, bytecodeBytes: 6_000_001 })).toEqual([
      'The bytecode passes 6.00 MB',
    ]);
  });

  test.each(['dev/sample/notes.ts', 'test/fakes/sql.ts'])(
    'fails with %s in it',
    path => {
      expect(
        bundleFaults({ modules: [...modules, path], bytecodeBytes: 1 }),
      ).toEqual([`The bundle holds ${path}, which must not ship`]);
    },
  );
});
