import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { assembleRules, firestoreFiles } from '../../dev/firestoreFiles.js';
import { fromRoot } from '../../dev/paths.js';
import { TABLE } from './support/table.js';

const collectionsIn = (path) =>
  path
    .split('/')
    .filter(Boolean)
    .filter((_, index) => index % 2 === 0);

const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, captured]) => captured);

test('the files that are deployed are current (run `npm run rules` if not)', () => {
  for (const [name, text] of Object.entries(firestoreFiles())) {
    expect(readFileSync(fromRoot(name), 'utf8') === text, name).toBe(true);
  }
});

test('every collection that the rules or the server name has a row in the table', () => {
  const serverCode = readdirSync(fromRoot('functions'), { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.includes('node_modules'))
    .map((name) => readFileSync(fromRoot('functions', name), 'utf8'));
  const named = new Set([
    ...captures(assembleRules(), /match (?!\/databases)(\S+)/g).flatMap(collectionsIn),
    ...captures(serverCode.join(), /collection\('(\w+)'\)/g),
  ]);
  const tested = TABLE.map(({ path }) => collectionsIn(path).at(-1) ?? 'companies');

  expect(named).toContain('receipts');
  expect([...named].filter((name) => !tested.includes(name))).toEqual([]);
});
