import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { assembleRules, firestoreFiles } from '../../scripts/firestoreFiles.js';
import { fromRoot } from '../../scripts/paths.js';
import { collectionOf, TABLE } from './support/table.js';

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
    ...captures(assembleRules(), /match (?!\/databases)(\S+)/g).map(collectionOf),
    ...captures(serverCode.join(), /collection\('(\w+)'\)/g),
  ]);
  const tested = TABLE.map(({ path }) => collectionOf(path));

  expect(named).toContain('receipts');
  expect([...named].filter((name) => !tested.includes(name))).toEqual([]);
});
