import { timeZoneField } from '../fields.js';
import { addDays, clockAt, dateAt, instantOf } from '../calendar.js';
import { MINUTE } from '../time.js';
import { DEFAULT_LOCALE, msg, say, t } from '../words.js';

// Quiet hours are `HH:mm` in `timeZone`. Pushes, mail and SMS are worded for `locale`.
const DEFAULTS = {
  silencedKinds: [],
  hidePreviews: false,
  hasQuietHours: false,
  quietFrom: '22:00',
  quietUntil: '07:00',
  timeZone: 'UTC',
  locale: DEFAULT_LOCALE,
};

/** The settings in a member's stored row, which may be missing, and nothing else of that row. */
export const withDefaults = (row) =>
  Object.fromEntries(Object.entries(DEFAULTS).map(([name, value]) => [name, row?.[name] ?? value]));

function isQuietAt(now, { hasQuietHours, quietFrom, quietUntil, timeZone }) {
  // The member writes the zone, and a bad one must not stop the pushes of a whole group.
  if (!hasQuietHours || timeZoneField.validate(timeZone).error) return false;
  const clock = clockAt(now, timeZone);
  return quietFrom <= quietUntil
    ? clock >= quietFrom && clock < quietUntil
    : clock >= quietFrom || clock < quietUntil;
}

/** When the quiet hours that hold now are over, or null if none do. */
export function quietEndsAt(settings, now) {
  if (!isQuietAt(now, settings)) return null;
  const { quietUntil, timeZone } = settings;
  const date = addDays(dateAt(now, timeZone), clockAt(now, timeZone) < quietUntil ? 0 : 1);
  // When clocks go back, a time can have passed once and be still to come.
  return Math.max(instantOf(date, quietUntil, timeZone), now + MINUTE);
}

const HIDDEN_BODIES = {
  messages: msg('New message'),
  mentions: msg('New message'),
  alerts: msg('Urgent message'),
  rollCalls: msg('Emergency roll-call'),
};

/**
 * The `{ title, body }` that a member's settings allow for a notification, or null for silence.
 * Urgent alerts pass quiet hours, and nothing silences a roll-call. One that is of several `kinds`
 * is silenced only by all their switches.
 */
export function wordingFor({ kind, kinds = [kind], title, body }, storedSettings, now) {
  const settings = withDefaults(storedSettings);
  const isSilenced =
    kinds.every((each) => settings.silencedKinds.includes(each)) ||
    (kind !== 'alerts' && isQuietAt(now, settings));
  if (isSilenced && kind !== 'rollCalls') return null;
  if (!settings.hidePreviews) return { title: say(title), body: say(body) };
  return { title: 'Muster', body: say(HIDDEN_BODIES[kind]) ?? t('New notification') };
}
