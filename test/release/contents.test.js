// What `npm run build` made, and the folder that Firebase deploys as functions.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { expect, test } from '@playwright/test';
import { DEMO_PEOPLE } from '../../dev/demo/people.js';
import { USUAL_PORTS } from '../../dev/stack/ports.js';
import { PROJECT_ID, serverEnvironment } from '../../dev/stack/settings.js';
import { SECRET_NAMES } from '../../scripts/deploySettings.js';
import { fromRoot } from '../../scripts/paths.js';

const { ignore } = JSON.parse(readFileSync(fromRoot('firebase.json'), 'utf8')).functions;
const isIgnored = (name) =>
  name.split(sep).some((part) => ignore.some((pattern) => part.endsWith(pattern.replace('*', ''))));

const FORBIDDEN = [
  PROJECT_ID,
  'Harbor Supply',
  'dev inbox',
  ...Object.values(DEMO_PEOPLE).flatMap(({ email, id }) => [email, id]),
  ...SECRET_NAMES.map((name) => serverEnvironment(USUAL_PORTS)[name]),
];

for (const [folder, ownText] of [
  ['dist/web', 'Send code'],
  ['dist/phone', 'Send code'],
  ['functions', 'is your Muster code'],
]) {
  test(`${folder} holds nothing from dev/, no test login and no secret`, () => {
    const files = readdirSync(fromRoot(folder), { recursive: true })
      .filter((name) => folder !== 'functions' || !isIgnored(name))
      .map((name) => join(fromRoot(folder), name))
      .filter((file) => statSync(file).isFile());
    const bytes = Buffer.concat(files.map((file) => readFileSync(file)));

    expect(bytes.includes(ownText), 'its own text can be found').toBe(true);
    expect(FORBIDDEN.filter((text) => bytes.includes(text))).toEqual([]);
  });
}
