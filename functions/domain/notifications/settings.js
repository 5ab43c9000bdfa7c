import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '../time.js';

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
  if (!hasQuietHours) return false;
  const offset = tzOffset(timeZone, new Date(now)) || 0;
  const clock = new Date(now + offset * MINUTE).toISOString().slice(11, 16);
  return quietFrom <= quietUntil
    ? clock >= quietFrom && clock < quietUntil
    : clock >= quietFrom || clock < quietUntil;
}

const HIDDEN_BODIES = {
  messages: 'New message',
  mentions: 'New message',
  alerts: 'Urgent message',
};

/**
 * The `{ title, body }` that a member's settings allow for a notification, or null for silence.
 * Urgent alerts pass quiet hours.
 */
export function wordingFor({ kind, title, body }, storedSettings, now) {
  const settings = withDefaults(storedSettings);
  if (settings.silencedKinds.includes(kind)) return null;
  if (kind !== 'alerts' && isQuietAt(now, settings)) return null;
  if (!settings.hidePreviews) return { title, body };
  return { title: 'Muster', body: HIDDEN_BODIES[kind] ?? 'New notification' };
}
