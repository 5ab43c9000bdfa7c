import { randomUUID } from 'node:crypto';
import { chunk } from '@muster/domain/lists';
import { HOUR, MINUTE, SECOND } from '@muster/domain/time';
import { expect } from '@playwright/test';
import pLimit from 'p-limit';
import { addChat, addMessages, chatStateOf } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { taskOf } from '../../dev/data/office.js';
import { audit, expectListsToShowWhatWasHeard } from './support/audit.js';
import { taskDetails } from './support/deeds.js';
import { test } from './support/fixtures.js';
import { createPerson } from './support/person.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const PEOPLE_PER_CHAT = 2;

// In the emulator, each write waits for every open listener. Twenty clients at once make it crawl.
const CHATS_AT_ONCE = 5;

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
    rounds: 5,
    itemsEach: 100,
    itemsPerSpell: 20,
    longestStall: 36 * SECOND,
    timeout: HOUR,
  },
};

/** Each client is a manager, with one report to give tasks to. */
async function addClients(count) {
  const numbers = [...Array(count).keys()];
  const members = numbers.flatMap((number) => [
    [`client${number}`, { role: 'manager' }],
    [`report${number}`, { manager: `client${number}`, userId: null }],
  ]);
  const company = await addCompany(Object.fromEntries(members));
  const everyone = numbers.map((number) => ({
    member: company.people[`client${number}`],
    assignee: company.people[`report${number}`],
    seed: [SEED, number],
  }));
  return { company, groups: chunk(everyone, PEOPLE_PER_CHAT) };
}

// The emulator fails a write if the stream of a listener that it tells has just been cut.
const untilStored = (store) => expect(store).toPass({ timeout: MINUTE });

// It can also withhold a write that lands while a listener resumes, until that query next changes.
async function stirLists(company, { member, assignee, chat }) {
  await addMessages(chat, [{ from: assignee, body: 'One more' }]);
  await storeAll([
    taskOf(company, { from: member, to: [assignee], ...taskDetails('One more', assignee) }),
    chatStateOf(company, member, { id: randomUUID() }, { pinned: false }),
  ]);
}

// The emulator scans a whole chat for each change, so each round has a new one.
async function playRound(company, group) {
  const chat = await addChat(company, { name: 'Crew', members: group.map(({ member }) => member) });
  await Promise.all(group.map((person) => person.sendIn(chat).then(person.settle)));
  // The extra rows would also refresh a list that the app itself had left stale.
  await Promise.all(group.map(expectListsToShowWhatWasHeard));
  for (const person of group) await untilStored(() => stirLists(company, person));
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
    const { company, groups } = await addClients(clients);
    const arrive = async (client) =>
      createPerson({ ...client, plan, count, device: await deviceOf(client.member) });

    await pLimit(CHATS_AT_ONCE).map(groups, async (group) => {
      const people = await Promise.all(group.map(arrive));
      for (let round = 0; round < rounds; round += 1) {
        await playRound(company, people);
        console.log(`${count('items checked', people.length * itemsEach)} of ${items} checked`);
      }
      for (const { device } of people) {
        count('shown as failed', new Set(device.failures.map(({ id }) => id)).size);
        await device.close();
      }
    });
    console.table(Object.fromEntries(Object.entries(tally).sort()));
  });
}
