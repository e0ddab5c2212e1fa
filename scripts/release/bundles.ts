import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumOf } from '@/domain/arithmetic';
import { runExpo } from '../expoCli';
import { type Check, check, checkNone } from './check';

const MAX_BYTECODE_BYTES = 4_300_000;
const MAX_ASSET_BYTES = 380_000;
const PLATFORMS = ['ios', 'android'] as const;

// A source map names files from the project's root, as in /src/App.tsx.
const ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

export function exportBundles(folder: string): void {
  runExpo(`export --platform ios --platform android --source-maps --output-dir ${folder}`);
}

export function bundleChecks(folder: string): Check[] {
  const readJson = (path: string) => JSON.parse(readFileSync(join(folder, path), 'utf8'));
  const bytesIn = (paths: string[]) =>
    sumOf([...new Set(paths)], (path) => statSync(join(folder, path)).size);
  const { fileMetadata }: ExportMetadata = readJson('metadata.json');

  return PLATFORMS.flatMap((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources }: { sources: string[] } = readJson(`${bundle}.map`);
    return [
      check(
        `${platform}: index.ts compiles to Hermes bytecode`,
        bundle.endsWith('.hbc') && sources.includes(ENTRY),
      ),
      checkNone(
        `${platform}: no development source is bundled`,
        sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      ),
      checkSize(`${platform}: bytecode`, bytesIn([bundle]), MAX_BYTECODE_BYTES),
      checkSize(`${platform}: assets`, bytesIn(assets.map(({ path }) => path)), MAX_ASSET_BYTES),
    ];
  });
}

function checkSize(what: string, bytes: number, limit: number): Check {
  return check(
    `${what} ${bytes.toLocaleString('en')} bytes, limit ${limit.toLocaleString('en')}`,
    bytes <= limit,
  );
}
