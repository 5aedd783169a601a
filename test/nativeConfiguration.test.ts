import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { languageSchema } from '@/shared/i18n';
import { darkColors, lightColors } from '@/shared/theme';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES_PATH = 'android/app/src/main/res';
const INFO_PLIST_PATH = 'ios/Yuato/Info.plist';
const LANGUAGES = [...languageSchema.options].sort();

const STORE_VARIABLES = {
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  EXPO_PUBLIC_PLACE_SEARCH_URL: 'https://places.example',
};

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'yuato-prebuild-'));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

/** Copies the configuration, so that no .env file is read and the repository stays unchanged. */
function createProject(variables) {
  const directory = fs.mkdtempSync(path.join(temporaryDirectory, 'project-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...variables,
  };
  function runScript(scriptName, scriptArguments) {
    const options = { cwd: directory, env, encoding: 'utf8', stdio: 'pipe' };
    return execFileSync(
      process.execPath,
      [require.resolve(scriptName), ...scriptArguments],
      options,
    );
  }

  return {
    runPrebuild: () => runScript('expo/bin/cli', ['prebuild', '--no-install']),
    readConfig: () =>
      JSON.parse(runScript('expo/bin/cli', ['config', '--type', 'public', '--json'])),
    runAutolinking: (command) =>
      JSON.parse(runScript('expo/bin/autolinking', [command, '--platform', 'android', '--json'])),
    readFile: (relativePath) => fs.readFileSync(path.join(directory, relativePath), 'utf8'),
  };
}

/** Returns the distinct, sorted values of the first capture group. */
function findCaptures(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();
}

/** Returns the release manifests that Gradle merges into the app's. */
function readLibraryManifests(project) {
  const expoModules = project.runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const { dependencies } = project.runAutolinking('react-native-config');
  const otherModules = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoModules, ...otherModules]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
}

describe('a store build', () => {
  const project = createProject({ STORE_BUILD: '1', ...STORE_VARIABLES });

  beforeAll(() => {
    project.runPrebuild();
  });

  test('has the application id on both platforms', () => {
    expect(project.readFile('android/app/build.gradle')).toContain(
      "applicationId 'app.yuato.journal'",
    );
    expect(project.readFile('ios/Yuato.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.yuato\.journal"?;/,
    );
  });

  test("declares only the expected Android permissions, including the libraries' own", () => {
    const manifests = [project.readFile(MANIFEST_PATH), ...readLibraryManifests(project)].join('');
    const declared = findCaptures(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
    const removed = findCaptures(manifests, /android:name="([^"]+)" tools:node="remove"/g);

    expect(declared.filter((permission) => !removed.includes(permission))).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("opts out of Android's cloud backup", () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('requests the large Android heap', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android:largeHeap="true"');
  });

  test('declares only the expected iOS permissions', () => {
    const keys = findCaptures(project.readFile(INFO_PLIST_PATH), /<key>(\w+UsageDescription)</g);

    // A build phase of expo-dev-client deletes the local network key from release builds.
    expect(keys).toEqual([...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  test("replaces Expo's default permission prompts", () => {
    expect(project.readFile(INFO_PLIST_PATH)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('has no iOS background mode', () => {
    expect(project.readFile(INFO_PLIST_PATH)).not.toContain('UIBackgroundModes');
  });

  test.each(LANGUAGES)('has every iOS permission prompt in %s', (language) => {
    const strings = project.readFile(`ios/Yuato/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(findCaptures(strings, /^(NS\w+) = "[^"]+";$/gm)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test("declares the app's languages on both platforms", () => {
    const localeConfig = project.readFile(`${RESOURCES_PATH}/xml/locales_config.xml`);
    const [localizations] = project
      .readFile(INFO_PLIST_PATH)
      .match(/CFBundleLocalizations.*?<\/array>/s);

    expect(findCaptures(localeConfig, /android:name="([^"]+)"/g)).toEqual(LANGUAGES);
    expect(findCaptures(localizations, /<string>([^<]+)/g)).toEqual(LANGUAGES);
  });

  test('is portrait only', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android:screenOrientation="portrait"');
    expect(project.readFile(INFO_PLIST_PATH)).not.toContain('Landscape');
  });

  test("follows the system's colour scheme", () => {
    expect(project.readFile(`${RESOURCES_PATH}/values/strings.xml`)).toMatch(
      /user_interface_style[^>]*>automatic</,
    );
    expect(project.readFile(INFO_PLIST_PATH)).toMatch(
      /UIUserInterfaceStyle<\/key>\s*<string>Automatic</,
    );
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('uses the theme tokens in %s/colors.xml', (directoryName, colors) => {
    const resources = project.readFile(`${RESOURCES_PATH}/${directoryName}/colors.xml`);

    expect(resources).toContain(`"splashscreen_background">${colors.background}<`);
    expect(resources).toContain(`"colorAccent">${colors.onsen}<`);
  });

  test('has the Android map key', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('geo.API_KEY" android:value="android-key"');
  });

  test('links Google Maps on iOS with its key', () => {
    expect(project.readFile('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
    expect(project.readFile('ios/Yuato/AppDelegate.swift')).toContain('provideAPIKey("ios-key")');
  });

  test.each(Object.keys(STORE_VARIABLES))('fails without %s', (name) => {
    const { readConfig } = createProject({ STORE_BUILD: '1', ...STORE_VARIABLES, [name]: '' });

    expect(readConfig).toThrow(`STORE_BUILD is set, but these variables are not: ${name}\n`);
  });
});

test('prebuild without variables omits Google Maps', () => {
  const project = createProject({});

  project.runPrebuild();

  expect(project.readFile(MANIFEST_PATH)).not.toContain('geo.API_KEY');
  expect(project.readFile('ios/Podfile')).not.toContain('react-native-maps/Google');
});

test('extra.hasMapKey is false for a platform with a blank key', () => {
  const project = createProject({
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: ' ',
  });

  expect(project.readConfig().extra.hasMapKey).toEqual({ ios: true, android: false });
});
