import { join } from 'node:path';
import { type AndroidConfig, XML } from 'expo/config-plugins';

/** Each Android permission that the app may hold, and what for. */
const USES: Record<string, string> = {
  'android.permission.ACCESS_NETWORK_STATE': 'Telling an offline phone from a purchase that has ended',
  'android.permission.DETECT_SCREEN_CAPTURE': 'Starting the module that hides figures in the app switcher',
  'android.permission.INTERNET': 'Google Play’s billing client, and development builds',
  'android.permission.POST_NOTIFICATIONS': 'Reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Keeping reminders after a restart',
  'android.permission.USE_BIOMETRIC': 'The app lock',
  'android.permission.USE_FINGERPRINT': 'The app lock before Android 9',
  'android.permission.VIBRATE': 'A reminder’s vibration before Android 8',
  'com.android.vending.BILLING': 'Evendraw Pro',
};

/**
 * What these Gradle projects' manifests ask for once merged, less what the app uses or has blocked.
 * Manifests that Gradle downloads from Maven are not seen here.
 */
export async function unusedPermissions(projectFolders: string[]): Promise<string[]> {
  const manifests = await Promise.all(projectFolders.map(readManifest));
  const requests = manifests
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => ({ name: $['android:name'], blocked: $['tools:node'] === 'remove' }));

  const isBlocked = (name: string) => requests.some((request) => request.name === name && request.blocked);
  return [...new Set(requests.map(({ name }) => name))].filter((name) => !USES[name] && !isBlocked(name));
}

/** A library's manifest may be empty or left out. */
async function readManifest(projectFolder: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const path = join(projectFolder, 'src/main/AndroidManifest.xml');
  return (await XML.readXMLAsync({
    path,
    fallback: '<manifest />',
  })) as AndroidConfig.Manifest.AndroidManifest;
}
