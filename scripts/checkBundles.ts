// Checks the exported production bundles for their size, their fonts and development code.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;
/** Nunito, two weights of Figtree, Andika and Ionicons. */
const EXPECTED_FONT_COUNT = 5;
const DEVELOPMENT_SOURCE =
  /^\/?(?:dev|test|e2e|bench|scripts)\/|node_modules\/(?:sql\.js|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

function readJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  console.log(`${platform}: byteCount=${byteCount}, moduleCount=${sources.length}`);

  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `byteCount=${byteCount} exceeds ${MAX_BUNDLE_BYTES}`);
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
  assert.ok(sources.includes('/app/App.tsx'), `${bundle}.map does not list /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}
