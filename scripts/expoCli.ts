import { execSync } from 'node:child_process';

/** Runs an Expo command with no network and no telemetry. */
export function runExpo(command: string, cwd = '.'): void {
  execSync(`npx expo ${command}`, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
