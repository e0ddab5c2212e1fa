import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runExpo } from '../expoCli';
import { type Check, check, checkNone } from './check';
import type { LinkedLibraries, LinkedLibrary } from './linkedLibraries';
import { unusedPermissions } from './permissions';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const REPORTING_PACKAGE =
  /analytics|amplitude|bugsnag|crashlytics|firebase|insights|observe|sentry|^expo-updates$/;
// The Firebase client inside expo-notifications stays idle for as long as it has no such file.
const FIREBASE_SETTINGS = /google-services\.json$|GoogleService-Info\.plist$/;

/** Generates the Xcode and Gradle projects in a temporary copy, because prebuild also edits package.json. */
export async function inNativeProjects(inspect: (root: string) => Promise<Check[]>): Promise<Check[]> {
  const root = mkdtempSync(join(tmpdir(), 'evendraw-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) cpSync(input, join(root, input), { recursive: true });
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
    runExpo('prebuild --no-install', root);
    return await inspect(root);
  } finally {
    rmSync(root, { recursive: true });
  }
}

export async function nativeProjectChecks(root: string, linked: LinkedLibraries): Promise<Check[]> {
  const checkNoTelemetry = (platform: keyof LinkedLibraries) =>
    checkNone(`${platform}: no telemetry or update service is linked or set up`, [
      ...linked[platform].map(({ name }) => name).filter((name) => REPORTING_PACKAGE.test(name)),
      ...readdirSync(join(root, platform), { recursive: true, encoding: 'utf8' }).filter((path) =>
        FIREBASE_SETTINGS.test(path),
      ),
    ]);

  return [
    ...iosChecks(join(root, 'ios/Evendraw')),
    checkNoTelemetry('ios'),
    ...(await androidChecks(join(root, 'android'), linked.android)),
    checkNoTelemetry('android'),
  ];
}

function iosChecks(folder: string): Check[] {
  const readPlist = (name: string) => read(folder, name).replace(/>\s+</g, '><');
  const info = readPlist('Info.plist');
  const privacy = readPlist('PrivacyInfo.xcprivacy');

  // The development launcher asks for the local network, and a build phase takes that out of a release.
  const isStripped = read(`${folder}.xcodeproj`, 'project.pbxproj').includes(
    'Strip Local Network Keys for Release',
  );
  const allowed = ['NSFaceIDUsageDescription', ...(isStripped ? ['NSLocalNetworkUsageDescription'] : [])];
  const requests = keysIn(info).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key));

  return [
    check(
      'ios: records are left out of iCloud backup',
      info.includes('RCTAsyncStorageExcludeFromBackup</key><true/>'),
    ),
    checkNone(
      'ios: there is no entitlement, for push or anything else',
      keysIn(readPlist('Evendraw.entitlements')),
    ),
    checkNone(
      'ios: Face ID is the only permission in Info.plist',
      requests.filter((key) => !allowed.includes(key)),
    ),
    check(
      'ios: Face ID is explained in our own words',
      info.includes('NSFaceIDUsageDescription</key><string>Evendraw '),
    ),
    check('ios: encryption is declared exempt', info.includes('ITSAppUsesNonExemptEncryption</key><false/>')),
    check('ios: the scene life cycle is adopted', keysIn(info).includes('UIApplicationSceneManifest')),
    check(
      'ios: the privacy manifest declares no tracking and no collected data',
      privacy.includes('NSPrivacyTracking</key><false/>') &&
        privacy.includes('NSPrivacyCollectedDataTypes</key><array/>'),
    ),
  ];
}

async function androidChecks(folder: string, libraries: LinkedLibrary[]): Promise<Check[]> {
  const manifest = read(folder, 'app/src/main/AndroidManifest.xml');
  const [, rulesName] = /android:dataExtractionRules="@(xml\/\w+)"/.exec(manifest) ?? [];
  const rules = rulesName ? read(folder, `app/src/main/res/${rulesName}.xml`) : '';
  const projects = [join(folder, 'app'), ...libraries.map((library) => library.folder)];

  return [
    check('android: cloud backup is off', manifest.includes('android:allowBackup="false"')),
    check(
      'android: the data extraction rules keep records out of the cloud',
      /<cloud-backup>.*<exclude domain="database" path="\." \/>.*<\/cloud-backup>/s.test(rules),
    ),
    checkNone('android: no permission goes unused', await unusedPermissions(projects)),
    check(
      'android: predictive back is off, so Back reaches the app',
      manifest.includes('android:enableOnBackInvokedCallback="false"'),
    ),
    check(
      'android: storage may grow to 128 MB',
      /^AsyncStorage_db_size_in_MB=128$/m.test(read(folder, 'gradle.properties')),
    ),
  ];
}

function read(folder: string, path: string): string {
  return readFileSync(join(folder, path), 'utf8');
}

function keysIn(plist: string): string[] {
  return plist.match(/(?<=<key>)[^<]+/g) ?? [];
}
