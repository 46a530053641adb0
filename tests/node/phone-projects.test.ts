import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import appConfig from '../../app.json';
import { APP_SCHEME, DELETE_ACCOUNT_PATH, SIGN_IN_PATH } from '../../contract/api-constants';
import packageManifest from '../../package.json';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const INFO_PLIST = 'ios/Softreturn/Info.plist';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'softreturn-prebuild-'));

function runExpoTool(tool: string, toolArguments: string[], cwd: string) {
  const script = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin', tool);
  return execFileSync(process.execPath, [script, ...toolArguments], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://notes.example.com',
    },
  });
}

function readProjectFile(filePath: string) {
  return readFileSync(path.resolve(projectRoot, filePath), 'utf8');
}

function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

/** The release manifests of React Native and of every autolinked library. */
function listLibraryManifests() {
  const resolveLibraries = (command: string) =>
    JSON.parse(
      runExpoTool('autolinking', [command, '--platform', 'android', '--json'], REPOSITORY_ROOT),
    );
  const projects = [
    { sourceDir: path.join(REPOSITORY_ROOT, 'node_modules/react-native/ReactAndroid') },
    ...resolveLibraries('resolve').modules.flatMap((module: any) => module.projects),
    ...Object.values(resolveLibraries('react-native-config').dependencies).map(
      (dependency: any) => dependency.platforms.android,
    ),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  runExpoTool('cli', ['prebuild', '--no-install'], projectRoot);
}, 240_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

test('app.json and package.json state the same version', () => {
  expect(appConfig.expo.version).toBe(packageManifest.version);
});

describe('the generated Android project', () => {
  test('requests only the permissions that the app uses, after merging library manifests', () => {
    const libraryManifests = listLibraryManifests();
    expect(libraryManifests).toContainEqual(expect.stringContaining('expo-camera'));
    expect(libraryManifests).toContainEqual(expect.stringContaining('text-recognition'));
    const elements = [ANDROID_MANIFEST, ...libraryManifests].flatMap((manifestPath) =>
      listCaptures(readProjectFile(manifestPath), /<uses-permission([^>]*)>/g),
    );
    const listNames = (selected: string[]) =>
      listCaptures(selected.join(), /android:name="(.*?)"/g);
    const removedNames = listNames(
      elements.filter((element) => element.includes('tools:node="remove"')),
    );
    expect(new Set(listNames(elements).filter((name) => !removedNames.includes(name)))).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ]),
    );
  });

  test('backs up the notes to the cloud, and neither tokens nor attachments', () => {
    const manifest = readProjectFile(ANDROID_MANIFEST);
    expect(manifest).toContain('android:allowBackup="true"');
    function listIncludes(attribute: string, element: string) {
      const [resourceName] = listCaptures(manifest, new RegExp(`${attribute}="@xml/(\\w+)"`, 'g'));
      const rules = readProjectFile(`${ANDROID_MAIN}/res/xml/${resourceName}.xml`);
      return listCaptures(rules.split(element)[1]!, /<include (.*?) \/>/g);
    }
    const notes = 'domain="file" path="async-storage/"';
    expect(listIncludes('fullBackupContent', 'full-backup-content')).toEqual([notes]);
    expect(listIncludes('dataExtractionRules', 'cloud-backup')).toEqual([notes]);
    expect(listIncludes('dataExtractionRules', 'device-transfer')).toEqual([
      notes,
      'domain="file" path="attachments/"',
    ]);
  });

  test('opens the link scheme and the emailed links', () => {
    expect(listCaptures(readProjectFile(ANDROID_MANIFEST), /<data (.*?)\/>/g)).toEqual(
      expect.arrayContaining([
        `android:scheme="${APP_SCHEME}"`,
        ...[SIGN_IN_PATH, DELETE_ACCOUNT_PATH].map(
          (linkPath) =>
            `android:scheme="https" android:host="notes.example.com" android:path="${linkPath}"`,
        ),
      ]),
    );
  });
});

describe('the generated iOS project', () => {
  test('describes only the camera and the photo library', () => {
    const descriptions = readProjectFile(INFO_PLIST).matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
    );
    expect(Object.fromEntries([...descriptions].map((match) => match.slice(1)))).toEqual({
      Camera: expect.stringMatching(/^Softreturn uses/),
      PhotoLibrary: expect.stringMatching(/^Softreturn uses/),
      LocalNetwork: expect.stringMatching(/^Expo Dev Launcher/),
    });
    expect(readProjectFile('ios/Softreturn.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('regression 4: turns off smart quotes and dashes', () => {
    expect(readProjectFile('ios/Softreturn/AppDelegate.swift')).toMatch(
      /smartQuotesType = \.no\s+textView\.smartDashesType = \.no/,
    );
  });

  test('clears the backup exclusion of the notes', () => {
    expect(readProjectFile('ios/Softreturn/AppDelegate.swift')).toMatch(
      /async-storage\/databases[^]*isExcludedFromBackup = false[^]*return super\.application\(application, didFinish/,
    );
  });

  test('opens the link scheme and the emailed links', () => {
    expect(readProjectFile(INFO_PLIST)).toContain(`<string>${APP_SCHEME}</string>`);
    expect(readProjectFile('ios/Softreturn/Softreturn.entitlements')).toContain(
      'applinks:notes.example.com',
    );
  });
});
