import { billingModuleChecks } from './release/billingModule';
import { bundleChecks, exportBundles } from './release/bundles';
import { linkedLibraries } from './release/linkedLibraries';
import { inNativeProjects, nativeProjectChecks } from './release/nativeProjects';

const OUTPUT = 'dist/release';

async function buildRelease(): Promise<void> {
  exportBundles(OUTPUT);
  const linked = linkedLibraries();
  const checks = [
    ...bundleChecks(OUTPUT),
    ...(await inNativeProjects((root) => nativeProjectChecks(root, linked))),
    ...billingModuleChecks(linked),
  ];

  for (const { claim, holds } of checks) console.log(`${holds ? 'ok    ' : 'FAILED'} ${claim}`);
  if (checks.some(({ holds }) => !holds)) process.exitCode = 1;
}

void buildRelease();
