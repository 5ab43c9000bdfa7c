import { setTimeout as sleep } from 'node:timers/promises';
import { SimpleFaker } from '@faker-js/faker';
import { SECOND } from '@muster/domain/time';
import { expect } from '@playwright/test';
import { DEEDS } from './deeds.js';
import { TROUBLES, UPSETS, usualDay } from './troubles.js';

const USUAL_SPELL = SECOND;

function seeded(...seed) {
  const random = new SimpleFaker();
  random.seed(seed);
  return random;
}

/** Deals a table's names like cards, each `weight` times a deck, so that a short run meets them all. */
function* deal(table, random) {
  const deck = Object.entries(table).flatMap(([name, { weight = 1 }]) => Array(weight).fill(name));
  for (;;) yield* random.helpers.shuffle(deck);
}

/** Someone who keeps sending through one trouble after another. `count(name)` tallies what happens. */
export function createPerson({ device, member, assignee, plan, seed, count }) {
  const random = seeded(...seed, 0);
  const [deeds, troubles, upsets] = [DEEDS, TROUBLES, UPSETS].map((table, index) =>
    deal(table, seeded(...seed, index + 2)),
  );
  let labels = 0;

  function unlessFull(error) {
    if (!error.message.includes('out of storage')) throw error;
    count('refused as storage was full');
    return false;
  }

  async function openTab() {
    const tab = await device.openTab();
    await tab('openLists', person.chat.id);
    return tab;
  }

  async function turnTo(tab) {
    person.tab = tab;
    await tab('bringToFront');
  }

  async function sendOne() {
    const { value: name } = deeds.next();
    labels += 1;
    const isSent =
      (await DEEDS[name].run(person, `${seed.at(-1)}#${labels}`).catch(unlessFull)) !== false;
    if (isSent) count(`sent ${name}`);
    await sleep(random.number.int(2 * USUAL_SPELL) / plan.itemsPerSpell);
    return isSent;
  }

  /** Resolves to the number of items that the outbox accepted. */
  async function liveThroughSpell(tries) {
    const [trouble, upset] = [troubles.next().value, upsets.next().value];
    const upsetAfter = random.number.int(tries - 1);
    [trouble, upset].forEach((name) => count(name));

    await usualDay(person);
    await TROUBLES[trouble].begin(person);
    let sent = 0;
    for (let index = 0; index < tries; index += 1) {
      if (await sendOne()) sent += 1;
      if (index === upsetAfter) await UPSETS[upset].run(person);
    }
    await person.tab('resendFailed').catch(unlessFull);
    await sleep(TROUBLES[trouble].lasts ?? 0);
    return sent;
  }

  async function resendAndListUnsent() {
    const items = (await device.inEachTab('outbox')).flat();
    if (items.some(({ status }) => status === 'sending')) return items;

    for (const tab of device.tabs) {
      await turnTo(tab);
      await tab('resendFailed');
    }
    return [...items, ...device.storage.keys('/outbox/')];
  }

  const person = {
    device,
    member,
    assignee,
    plan,
    random,
    networkRandom: seeded(...seed, 1),
    count,
    tab: device.tabs[0],
    ledger: { tasks: [] },

    async restart() {
      await device.killTab(person.tab);
      await turnTo(await openTab());
    },

    switchTab: async () =>
      turnTo(device.tabs.find((tab) => tab !== person.tab) ?? (await openTab())),

    async sendIn(chat) {
      Object.assign(person, { chat, ledger: { tasks: person.ledger.tasks, messages: [] } });
      await device.inEachTab('openLists', chat.id);
      let left = plan.itemsEach;
      while (left > 0) left -= await liveThroughSpell(Math.min(plan.itemsPerSpell, left));
    },

    /** Ends all trouble, and presses Resend until nothing is left to send or to land late. */
    async settle() {
      device.storage.leaveRoom(Infinity);
      await device.setNetwork();
      await expect
        .poll(resendAndListUnsent, { intervals: [SECOND], timeout: plan.timeout / 2 })
        .toEqual([]);
      await device.proxy.drain();
    },
  };
  return person;
}
