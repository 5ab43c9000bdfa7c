import { timeZoneField } from '../auth/schemas.js';
import { clockAt } from '../calendar.js';

// Quiet hours are `HH:mm` in `timeZone`.
const DEFAULTS = {
  silencedKinds: [],
  hidePreviews: false,
  hasQuietHours: false,
  quietFrom: '22:00',
  quietUntil: '07:00',
  timeZone: 'UTC',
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

const HIDDEN_BODIES = {
  messages: 'New message',
  mentions: 'New message',
  alerts: 'Urgent message',
  rollCalls: 'Emergency roll-call',
};

/**
 * The `{ title, body }` that a member's settings allow for a notification, or null for silence.
 * Urgent alerts pass quiet hours, and nothing silences a roll-call.
 */
export function wordingFor({ kind, title, body }, storedSettings, now) {
  const settings = withDefaults(storedSettings);
  const isSilenced =
    settings.silencedKinds.includes(kind) || (kind !== 'alerts' && isQuietAt(now, settings));
  if (isSilenced && kind !== 'rollCalls') return null;
  if (!settings.hidePreviews) return { title, body };
  return { title: 'Muster', body: HIDDEN_BODIES[kind] ?? 'New notification' };
}
