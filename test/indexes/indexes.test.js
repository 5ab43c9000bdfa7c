// The emulator needs no index, but notes each that a query would. So this runs after the other suites.
import { expect, test } from '@playwright/test';
import { ports } from '../../dev/drive/backend.js';
import { localUrl } from '../../dev/stack/ports.js';
import { PROJECT_ID } from '../../dev/stack/settings.js';
import { assembleIndexes } from '../../scripts/firestoreFiles.js';

// Firestore serves equality filters without a composite index, and the emulator lists those too.
// A sorted field comes last, so a query that ends in one of these is sorted by nothing.
const ONLY_COMPARED =
  /^((?!userId)\w+Id|status|state|waitsFor|payment|stage|role|kind|type|active|email|phone|(assigned|involved)\..+) ASCENDING$| CONTAINS$/;

const fieldsOf = (index) =>
  index.fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);

const { indexes, fieldOverrides } = assembleIndexes();
const DECLARED = [
  ...indexes,
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: own }) =>
    own.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

const isExempt = (collection, field) =>
  fieldOverrides.some(
    ({ collectionGroup, fieldPath, indexes: own }) =>
      collectionGroup === collection && field.split(/[. ]/)[0] === fieldPath && own.length === 0,
  );

/** Firestore merges indexes that end in the same sort order. */
function isServed({ collection, scope, fields }) {
  const usable = DECLARED.filter(
    ({ collectionGroup, queryScope }) => collectionGroup === collection && queryScope === scope,
  )
    .map(fieldsOf)
    .filter(
      (declared) =>
        declared.at(-1) === fields.at(-1) && declared.every((field) => fields.includes(field)),
    );
  const needsNone =
    ONLY_COMPARED.test(fields.at(-1)) && !fields.some((field) => isExempt(collection, field));
  return needsNone || fields.every((field) => usable.flat().includes(field));
}

test('every query that the app and the server made has its index', async () => {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${localUrl(ports.firestore)}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const used = (await response.json()).reports.map(({ index }) => ({
    collection: index.name.split('/').at(-3),
    scope: index.queryScope,
    fields: fieldsOf(index),
  }));

  expect(used.map(({ collection }) => collection)).toContain('conversations');
  expect(used.filter((query) => !isServed(query))).toEqual([]);
});
