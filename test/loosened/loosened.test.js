// Shows that the rules tests bite: with any one rule or condition loosened, a row of the table fails.
import { expect, test } from '@playwright/test';
import { ports } from '../../dev/drive/backend.js';
import { loadRules } from '../../dev/stack/emulators.js';
import { assembleRules } from '../../scripts/firestoreFiles.js';
import { unprotectedFieldsOf, wrongAccessTo } from '../rules/support/attempts.js';
import { collectionOf, TABLE } from '../rules/support/table.js';

const rules = assembleRules();

// The emulator holds one set of rules, so these tests take turns.
test.describe.configure({ mode: 'default' });
test.afterAll(() => loadRules(ports));

/** Splits a condition at each `&&` that is outside all brackets. */
function clausesOf(condition) {
  const isWhole = (text) => text.split('(').length === text.split(')').length;
  const clauses = [];
  for (const piece of condition.replace(/\s+/g, ' ').split(' && ')) {
    clauses.push(
      clauses.length === 0 || isWhole(clauses.at(-1)) ? piece : `${clauses.pop()} && ${piece}`,
    );
  }
  return clauses;
}

async function isNoticedIn(collection) {
  for (const row of TABLE.filter(({ path }) => collectionOf(path) === collection)) {
    for (const check of [unprotectedFieldsOf, wrongAccessTo])
      if ((await check(row)).length > 0) return true;
  }
  return false;
}

for (const { 0: rule, 1: indent, 2: verbs, 3: condition, index } of rules.matchAll(
  /^( +)allow ([^:]+): if ([^;]+);/gm,
)) {
  const before = rules.slice(0, index);
  const [, path] = [...before.matchAll(new RegExp(`^${indent.slice(2)}match (\\S+)`, 'gm'))].at(-1);
  const clauses = clausesOf(condition);

  for (const dropped of clauses) {
    test(`line ${before.split('\n').length}, ${verbs} ${collectionOf(path)}, without ${dropped}`, async () => {
      const loosened = clauses.map((clause) => (clause === dropped ? 'true' : clause)).join(' && ');
      await loadRules(
        ports,
        `${before}allow ${verbs}: if ${loosened};${rules.slice(index + rule.length)}`,
      );
      expect(await isNoticedIn(collectionOf(path))).toBe(true);
    });
  }
}
