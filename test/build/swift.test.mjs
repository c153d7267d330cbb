import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { npx } from './run.mjs';

const FOLDERS = ['modules/apple-services/ios', 'plugins'];
const files = FOLDERS.flatMap((folder) =>
  readdirSync(folder).map((file) => `${folder}/${file}`),
).filter((file) => file.endsWith('.swift'));

const textOf = (paths) => paths.map((file) => readFileSync(file, 'utf8')).join('\n');

function nodesOfKind(kind) {
  const rule = JSON.stringify({ id: kind, language: 'swift', rule: { kind } });
  return JSON.parse(npx(['ast-grep', 'scan', '--inline-rules', rule, '--json', ...FOLDERS]));
}

test('our module is autolinked', () => {
  const { modules } = JSON.parse(
    npx(['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']),
  );
  const ours = modules.find(({ packageName }) => packageName === 'apple-services');

  assert.equal(ours.pods[0].podName, 'AppleServices');
  assert.deepEqual(ours.appDelegateSubscribers, ['DepartureRefreshSubscriber']);
});

test('every Swift file parses', () => {
  assert.equal(nodesOfKind('source_file').length, files.length);
  assert.deepEqual(
    nodesOfKind('ERROR').map(({ file, text }) => `${file}: ${text}`),
    [],
  );
});

test('every function, field and answer key in Swift has the same name in TypeScript', () => {
  const typescript = textOf(['src/phone/appleServices.ts', 'src/phone/mapKitRoutes.ts']);
  const crossing = /(?:Function|Name)\("(\w+)"|@Field var (\w+)|"(\w+)":/g;
  const names = [...textOf(files).matchAll(crossing)].map((match) => match.slice(1).find(Boolean));

  assert.ok(names.includes('travelTime'));
  assert.deepEqual(
    names.filter((name) => !new RegExp(`\\b${name}\\b`).test(typescript)),
    [],
  );
});

test('expo-widgets is patched to list the Live Activities that iOS has ended', () => {
  assert.match(
    textOf(['node_modules/expo-widgets/ios/LiveActivityFactory.swift']),
    /activityState != \.dismissed/,
  );
});
