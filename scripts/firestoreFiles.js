import { readdirSync, readFileSync } from 'node:fs';
import { CURRENCY_CODES } from '@muster/domain/currencies';
import { FORMAT } from '@muster/domain/format';
import { LIMITS } from '@muster/domain/limits';
import { fromRoot } from './paths.js';

const readParts = (folder) =>
  readdirSync(fromRoot('firestore', folder))
    .sort()
    .map((name) => readFileSync(fromRoot('firestore', folder, name), 'utf8'));

/** `${check…(a)}` calls whichever of `checkNotes(a)`, `checkBooks(a)`… is named after `collection`. */
const withChoices = (text) =>
  text.replace(/\$\{(\w+)…(\(.*\))\}/g, (placeholder, start, args) =>
    [...text.matchAll(new RegExp(`function (${start}(\\w)(\\w*))`, 'g'))]
      .map(
        ([, name, first, rest]) =>
          `(collection == '${first.toLowerCase()}${rest}' && ${name}${args})`,
      )
      .join('\n    || '),
  );

/** Firestore takes one rules file. This joins the areas' own, with the domain's numbers filled in. */
export function assembleRules(format = FORMAT) {
  const body = withChoices(readParts('rules').join('\n'))
    .replace(/\$\{LIMITS\.(\w+)\}/g, (placeholder, name) => LIMITS[name] ?? placeholder)
    .replaceAll('${CURRENCIES}', CURRENCY_CODES.join('|'))
    .replaceAll('${FORMAT}', format)
    .replace(/^(?=.)/gm, '    ');

  return `// Written by \`npm run rules\` from firestore/rules/. Edit the files there.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${body}  }
}
`;
}

export function assembleIndexes() {
  const parts = readParts('indexes').map((text) => JSON.parse(text));
  return {
    indexes: parts.flatMap((part) => part.indexes),
    fieldOverrides: parts.flatMap((part) => part.fieldOverrides),
  };
}

export const firestoreFiles = () => ({
  'firestore.rules': assembleRules(),
  'firestore.indexes.json': `${JSON.stringify(assembleIndexes(), null, 2)}\n`,
});
