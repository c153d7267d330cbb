import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { npx, temporaryFolder } from './run.mjs';

const output = temporaryFolder();
npx(['expo', 'export', '--platform', 'ios', '--source-maps', '--output-dir', output]);

const readJson = (file) => JSON.parse(readFileSync(path.join(output, file), 'utf8'));
const { bundle, assets } = readJson('metadata.json').fileMetadata.ios;
const { sources } = readJson(`${bundle}.map`);

test('the iOS bundle holds the phone’s services', () => {
  assert.ok(sources.includes('/src/phone/createPhoneServices.ts'));
});

test('the iOS bundle holds nothing from dev/, test/ or bench/', () => {
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
    [],
  );
});

test('the Hermes bundle is at most 5.5 MB', (context) => {
  const { size } = statSync(path.join(output, bundle));
  context.diagnostic(`${(size / 1e6).toFixed(2)} MB`);

  assert.ok(size <= 5.5e6, `It is ${size} bytes`);
});

test('the bundle brings one icon font', () => {
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1);
});
