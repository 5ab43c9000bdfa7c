import { chunk } from '@muster/domain/lists';
import { HOUR, MINUTE, SECOND } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { audit } from './support/audit.js';
import { test } from './support/fixtures.js';
import { createPerson } from './support/person.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const PEOPLE_PER_CHAT = 2;

const PLANS = {
  '@quick': {
    clients: 4,
    rounds: 1,
    itemsEach: 35,
    itemsPerSpell: 5,
    longestStall: 3 * SECOND,
    timeout: 5 * MINUTE,
  },
  // Its longest stalls outlast the app's time limit.
  '@long': {
    clients: 20,
    rounds: 2,
    itemsEach: 250,
    itemsPerSpell: 20,
    longestStall: 36 * SECOND,
    timeout: HOUR,
  },
};

/** Each client is a manager, with one report to give tasks to. */
async function addPeople(plan, deviceOf, count) {
  const numbers = [...Array(plan.clients).keys()];
  const members = numbers.flatMap((number) => [
    [`client${number}`, { role: 'manager' }],
    [`report${number}`, { manager: `client${number}`, userId: null }],
  ]);
  const company = await addCompany(Object.fromEntries(members));
  const people = numbers.map(async (number) => {
    const { [`client${number}`]: member, [`report${number}`]: assignee } = company.people;
    const device = await deviceOf(member);
    return createPerson({ device, member, assignee, plan, count, seed: [SEED, number] });
  });
  return { company, people: await Promise.all(people) };
}

async function playRound(company, group) {
  const chat = await addChat(company, { name: 'Crew', members: group.map(({ member }) => member) });
  await Promise.all(group.map((person) => person.sendIn(chat).then(person.settle)));
  const faults = await Promise.all(group.map((person) => audit(company, person)));
  expect(faults.flat()).toEqual([]);
}

for (const [tag, plan] of Object.entries(PLANS)) {
  const { clients, rounds, itemsEach, timeout } = plan;
  const items = clients * rounds * itemsEach;
  const title = `${items} items from ${clients} clients are stored once and in order (seed ${SEED})`;

  test(title, { tag }, async ({ deviceOf }) => {
    test.setTimeout(timeout);
    const tally = {};
    const count = (name, more = 1) => (tally[name] = (tally[name] ?? 0) + more);
    const { company, people } = await addPeople(plan, deviceOf, count);

    // The emulator scans a whole chat for each change, so each round has a new one.
    await Promise.all(
      chunk(people, PEOPLE_PER_CHAT).map(async (group) => {
        for (let round = 0; round < rounds; round += 1) {
          await playRound(company, group);
          console.log(`${count('items checked', group.length * itemsEach)} of ${items} checked`);
        }
      }),
    );

    for (const { device } of people)
      count('shown as failed', new Set(device.failures.map(({ id }) => id)).size);
    console.table(Object.fromEntries(Object.entries(tally).sort()));
  });
}
