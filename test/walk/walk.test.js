import { en, Faker } from '@faker-js/faker';
import { pick } from '@muster/domain/edits';
import { READY_FORMS } from '@muster/domain/requests/readyForms';
import { MINUTE, SECOND } from '@muster/domain/time';
import { OFFICE } from '../../dev/data/attendance.js';
import { addChat } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { formOf, pointsOf, taskOf } from '../../dev/data/office.js';
import { customerOf } from '../../dev/data/sales.js';
import { COMPUTER, field, PHONE } from '../../dev/drive/app.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { assembleRules } from '../../scripts/firestoreFiles.js';
import { expect, expectErrors, test } from '../support/browser.js';
import { KINDS, NOT_WALKED } from './kinds.js';
import { newDevice } from './support/model.js';
import { goTo } from './support/screen.js';
import { setOnline, STEPS } from './support/steps.js';

const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (process.env.WALK_SEED ?? '1').split('-').map(Number);
const LENGTH = Number(process.env.WALK_STEPS ?? 50);
const WALKED = KINDS.filter(({ name }) => process.env.WALK_KINDS?.includes(name) ?? true);
const STEPS_PER_KIND = Math.max(8, Math.floor(LENGTH / WALKED.length));

test('every collection that the app can reach is walked, or is known not to be', () => {
  const paths = [...assembleRules().matchAll(/match (?!\/databases)(\S+)/g)];
  const known = [
    ...KINDS.map(({ collection }) => collection?.({}).split('/').at(-1)),
    ...Object.values(NOT_WALKED).flatMap((names) => names.split(' ')),
  ];
  const named = paths.map(([, path]) => path.split('/').at(-2));
  expect(named).toContain('customers');
  expect(named.filter((name) => !known.includes(name))).toEqual([]);
});

async function setOut(signedIn, seed) {
  const company = await addCompany(
    {
      ada: { role: 'admin' },
      max: { role: 'admin', manager: 'ada' },
      eve: { manager: 'max' },
      joe: { manager: 'max', userId: null },
    },
    { ...OFFICE, hasRequestForms: true },
  );
  await storeAll(formOf(company, READY_FORMS[0]));
  const { max, eve } = company.people;
  const chat = await addChat(company, { name: 'Crew', members: [max, eve] });
  const checklist = pointsOf({ 'Point 0': 'tick', 'Point 1': 'tick', 'Point 2': 'tick' });
  const task = taskOf(company, { from: max, to: [eve], checklist });
  await storeAll([task, customerOf(company, { id: 'regular', owner: max })]);
  const messages = [{ from: max, body: 'Who?' }];
  const [thread] = (await addChat(company, { name: 'Yard', members: [max, eve], messages }))
    .messages;
  const place = {
    chatId: chat.id,
    threadChatId: thread.conversationId,
    threadId: thread.id,
    taskId: task[0].id,
    maxId: max.id,
  };

  async function open(name, person, { width }) {
    const page = await signedIn(company.people[person], {
      viewport: { width, height: 1300 },
      serviceWorkers: 'allow',
      permissions: ['microphone'],
      path: `/tasks/${place.taskId}`,
    });
    // Edits that cross, and repeats after a lost answer.
    expectErrors(page, /status of 40[039] /);
    // What a comment and an order hang on must be on the device before it first goes offline.
    await expect(field(page, 'Add a comment')).toBeVisible();
    if (person === 'max') {
      await goTo(page, '/edit-order?customerId=regular');
      await expect(field(page, 'Amount')).toBeVisible();
    }
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.waitForTimeout(SECOND);
    return newDevice({ name, person, page });
  }
  const devices = [
    await open('Max’s phone', 'max', PHONE),
    await open('Max’s computer', 'max', COMPUTER),
    await open('Eve’s phone', 'eve', PHONE),
  ];
  const random = new Faker({ locale: en, seed });
  return { company, place, devices, random, records: [], texts: 0 };
}

function drawStep(walk, kind) {
  const { helpers } = walk.random;
  const weighted = Object.entries(STEPS).map(([value, { weight }]) => ({ value, weight }));
  for (;;) {
    const [device, name] = [
      helpers.arrayElement(walk.devices),
      helpers.weightedArrayElement(weighted),
    ];
    const target = STEPS[name].target(walk, device, kind);
    const title = [device.name, device.isOnline ? 'online' : 'offline', name, target.token];
    if (target)
      return [title.filter(Boolean).join(', '), () => STEPS[name].run(walk, device, target)];
  }
}

async function expectStored({ company, place, records }, kind) {
  const { collection, fields, recordsIn = (rows) => rows } = kind;
  const names = Object.keys(fields);
  const rows = collection ? await fetchRows(company.ref.collection(collection(place))) : [];
  const stored = recordsIn(rows, await fetchRow(company.ref))
    .map((row) => pick(row, names))
    .filter((row) => row[names[0]]?.startsWith(`${kind.name}-`));
  const wanted = records.filter((record) => record.kind === kind).map((record) => record.stored);
  const inOrder = (list) => list.toSorted((a, b) => a[names[0]].localeCompare(b[names[0]]));
  expect(inOrder(stored), `stored ${kind.name}s`).toEqual(inOrder(wanted));
}

for (let seed = FIRST_SEED; seed <= LAST_SEED; seed += 1) {
  test(`a walk of ${LENGTH} steps from seed ${seed}`, async ({ signedIn }) => {
    test.setTimeout(3 * MINUTE + LENGTH * 10 * SECOND);
    const walk = await setOut(signedIn, seed);
    const kinds = walk.random.helpers.shuffle(WALKED);
    const taken = [];

    for (let index = 0; index < LENGTH; index += 1) {
      const [title, run] = drawStep(walk, kinds[Math.floor(index / STEPS_PER_KIND) % kinds.length]);
      taken.push(`${index + 1}. ${title}`);
      await test.step(taken.at(-1), run).catch(async (error) => {
        await test.info().attach('last steps', { body: taken.slice(-4).join('\n') });
        throw error;
      });
    }
    for (const device of walk.devices) await setOnline(walk, device, true);
    for (const kind of KINDS) await expectStored(walk, kind);
  });
}
