import { execSync } from 'node:child_process';

/** A package whose native code goes into the app. */
export interface LinkedLibrary {
  name: string;
  folder: string;
  /** The Expo module classes that it registers. */
  classes: string[];
}

export type LinkedLibraries = Record<'ios' | 'android', LinkedLibrary[]>;

interface AppleModules {
  modules: { packageName: string; pods: { podspecDir: string }[]; modules: { class: string }[] }[];
}

interface AndroidModules {
  modules: { packageName: string; projects?: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<
    string,
    { name: string; root: string; platforms: { android?: { sourceDir: string } } }
  >;
}

export function linkedLibraries(): LinkedLibraries {
  const apple = autolinking<AppleModules>('resolve --platform apple').modules.flatMap(
    ({ packageName, pods, modules }) =>
      pods.map(({ podspecDir }) => ({
        name: packageName,
        folder: podspecDir,
        classes: modules.map((module) => module.class),
      })),
  );
  const android = autolinking<AndroidModules>('resolve --platform android').modules.flatMap(
    ({ packageName, projects = [] }) =>
      projects.map(({ sourceDir, modules }) => ({
        name: packageName,
        folder: sourceDir,
        classes: modules.map(({ classifier }) => classifier),
      })),
  );
  return {
    ios: [...apple, ...reactNativeLibraries('ios')],
    android: [...android, ...reactNativeLibraries('android')],
  };
}

function reactNativeLibraries(platform: keyof LinkedLibraries): LinkedLibrary[] {
  const { dependencies } = autolinking<ReactNativeModules>(`react-native-config --platform ${platform}`);
  return Object.values(dependencies).map(({ name, root, platforms }) => ({
    name,
    folder: platforms.android?.sourceDir ?? root,
    classes: [],
  }));
}

function autolinking<Result>(command: string): Result {
  return JSON.parse(execSync(`npx expo-modules-autolinking ${command} --json`, { encoding: 'utf8' }));
}
