import { runExpo } from './expoCli';

// The preview is served without --web, which stops the server on a machine that cannot open a browser.
runExpo(['start dev', ...process.argv.slice(2)].join(' '));
