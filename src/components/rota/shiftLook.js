import {
  mdiCalendarAccountOutline,
  mdiCalendarClockOutline,
  mdiSwapHorizontal,
  mdiWeatherNight,
  mdiWeatherSunny,
  mdiWeatherSunset,
  mdiWeatherSunsetUp,
} from '@mdi/js';
import { formatDateTitle, formatTime } from '@muster/domain/calendar';
import { workplaceNamed } from '@muster/domain/directory/workplaces';
import { remembered } from '@muster/domain/remembered';
import { slotWords } from '@muster/domain/rota/slots';
import { SWAP_STATUSES } from '@muster/domain/rota/trades';
import { say } from '@muster/domain/words';

export const APP_LOOKS = {
  rota: { icon: mdiCalendarClockOutline, tone: 'blue' },
  shifts: { icon: mdiCalendarAccountOutline, tone: 'indigo' },
  swap: { icon: mdiSwapHorizontal, tone: 'amber' },
};

const NIGHT = { icon: mdiWeatherNight, tone: 'indigo' };
const TIMES_OF_DAY = [
  ['04:00', NIGHT],
  ['08:00', { icon: mdiWeatherSunsetUp, tone: 'amber' }],
  ['12:00', { icon: mdiWeatherSunny, tone: 'green' }],
  ['19:00', { icon: mdiWeatherSunset, tone: 'blue' }],
];

/** A shift takes its icon and colour from when it starts, so nobody has to choose them. */
export const lookOf = ({ start }) => TIMES_OF_DAY.find(([until]) => start < until)?.[1] ?? NIGHT;

export const isAtNight = (slot) => slot.start >= TIMES_OF_DAY.at(-1)[0];

// With AM and PM, a whole hour needs no minutes, and a cell has no room for the space.
const briefTime = remembered((clock) => formatTime(clock).replace(/(:00)?\s(?=\D)/, ''));

export const briefHours = ({ start, end }) => `${briefTime(start)}–${briefTime(end)}`;

export const elsewhereOf = ({ workplaceId }, company) =>
  workplaceId && workplaceNamed(workplaceId, company).officeName;

export const describeSlot = (slot, company) =>
  say([...slotWords(slot), elsewhereOf(slot, company)].filter(Boolean));

/** The props of a ListRow for `{ date, slot }`. */
export const shiftRow = ({ date, slot }, company) => ({
  ...lookOf(slot),
  title: formatDateTitle(date, 'MMMEd'),
  subtitle: describeSlot(slot, company),
  subtitleLines: 0,
});

const SWAP_TONES = { approved: 'green', declined: 'red', rejected: 'red', withdrawn: 'slate' };

export const swapStatus = ({ status }) => ({
  label: say(SWAP_STATUSES[status].label),
  tone: SWAP_TONES[status] ?? 'amber',
});
