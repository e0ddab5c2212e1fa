import { runExpo } from './expoCli';

runExpo(['start dev --web', ...process.argv.slice(2)].join(' '));
