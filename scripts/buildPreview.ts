import { execSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';

// Expo exports only to a folder inside the project root, which for the preview is dev/.
execSync('npx expo export --platform web', {
  cwd: 'dev',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
rmSync('dist/preview', { recursive: true, force: true });
mkdirSync('dist', { recursive: true });
renameSync('dev/dist', 'dist/preview');
