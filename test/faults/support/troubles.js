import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND } from '@muster/domain/time';
import { TIMER_SPEED } from './device.js';

const FATES = {
  dropped: { weight: 8, draw: () => ({ isDropped: true }) },
  unacknowledged: { weight: 8, draw: () => ({ isUnanswered: true }) },
  late: {
    weight: 8,
    draw: (random) => ({ isUnanswered: true, heldUntil: sleep(random.number.int(3 * SECOND)) }),
  },
  // Most stalls are short.
  stalled: {
    weight: 1,
    draw: (random, longest) => ({ heldUntil: sleep(longest * random.number.float() ** 8) }),
  },
};

/** Network conditions in which a `share` of the requests meets one of the named fates. */
function spoiling({ networkRandom: random, count, plan }, share, names = Object.keys(FATES)) {
  const choices = names.map((value) => ({ value, weight: FATES[value].weight }));
  function fateOf() {
    if (!random.datatype.boolean(share)) return null;
    const name = random.helpers.weightedArrayElement(choices);
    count(`requests ${name}`);
    return FATES[name].draw(random, plan.longestStall);
  }
  return { fateOf };
}

/** What holds between troubles. */
export function usualDay(person) {
  person.device.storage.leaveRoom(Infinity);
  return person.device.setNetwork(spoiling(person, 0.15));
}

/** Each begins a spell of a few items. One that `lasts` goes on for that long after them. */
export const TROUBLES = {
  storms: { begin: (person) => person.device.setNetwork(spoiling(person, 0.6)) },
  offline: { begin: ({ device }) => device.setNetwork({ isOnline: false }) },
  'cut-offs': { begin: ({ device }) => device.setNetwork({ isCutOff: true }) },
  'deaf listeners': {
    begin: (person) => person.device.setNetwork({ ...spoiling(person, 0.3), isDeaf: true }),
  },
  'write outages': {
    begin: (person) => person.device.setNetwork(spoiling(person, 1, ['dropped'])),
    // Long enough to use up an item's retries.
    lasts: (14 * SECOND) / TIMER_SPEED,
  },
  'full storage': {
    begin: ({ device, random }) => device.storage.leaveRoom(random.number.int(2000)),
  },
};

/** Each comes between two items of a spell, so it meets every trouble and a waiting outbox. */
export const UPSETS = {
  restarts: { run: (person) => person.restart() },
  'tab switches': { weight: 4, run: (person) => person.switchTab() },
  'clock jumps': {
    weight: 2,
    run: ({ device, random }) => device.setSkew(random.number.int({ min: -DAY, max: DAY })),
  },
};
