import { mkdirSync, renameSync, rmSync } from 'node:fs';

import { runExpo } from './expoCli';

// Expo exports only to a folder inside the project root, which for the preview is dev/.
runExpo('export --platform web', 'dev');
rmSync('dist/preview', { recursive: true, force: true });
mkdirSync('dist', { recursive: true });
renameSync('dev/dist', 'dist/preview');
