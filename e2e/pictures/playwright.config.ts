import config from '../../playwright.config';

export default {
  ...config,
  testDir: '.',
  testMatch: 'readme.ts',
  outputDir: '../../test-results/runs',
  use: { ...config.use, deviceScaleFactor: 2 },
  webServer: { ...config.webServer, cwd: '../..' },
};
