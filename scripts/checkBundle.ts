import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { expo, scratchFolder } from './expo';

const MOST_BYTES = 4_500_000;

const folder = scratchFolder();
expo('export', '--platform', 'ios', '--source-maps', '--output-dir', folder);
const readJson = (file: string): unknown =>
  JSON.parse(readFileSync(path.join(folder, file), 'utf8'));

const files = z.object({ bundle: z.string(), assets: z.array(z.object({ ext: z.string() })) });
const metadata = z.object({ fileMetadata: z.object({ ios: files }) });
const { bundle, assets } = metadata.parse(readJson('metadata.json')).fileMetadata.ios;
const { sources } = z.object({ sources: z.array(z.string()) }).parse(readJson(`${bundle}.map`));
const { size } = statSync(path.join(folder, bundle));

assert.ok(
  sources.includes('/App.tsx'),
  'The source map does not name files as this check expects.',
);
assert.deepEqual(
  sources.filter((source) => /^\/(dev|tests|bench|scripts)\//.test(source)),
  [],
);
assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1, 'One icon font should ship.');
assert.ok(size <= MOST_BYTES, `The bundle is ${size} bytes.`);
console.log(
  `The Hermes bundle is ${(size / 1e6).toFixed(2)} MB, with one font and nothing from dev/.`,
);
