import { androidChannelId, channelOf, isUrgent, itemOf } from '@muster/domain/notifications/kinds';
import { digest } from '../platform/digest.js';

// Android drops every new notification, a roll-call's too, once 25 to 50 lie in the tray.
const MOST_TAGS = 15;

/** A push replaces the one with its tag. An urgent one replaces none, and is replaced by none. */
function tagOf({ id, kind, path }, unread) {
  if (isUrgent(kind)) return id;
  return unread?.itemCount > MOST_TAGS ? channelOf(kind) : digest(itemOf(path));
}

/** How a phone shows a notification. `unread` is null where it was not counted. */
export const mannerOf = (notification, unread) => ({
  tag: tagOf(notification, unread),
  channel: channelOf(notification.kind),
  urgency: isUrgent(notification.kind) ? 'time-sensitive' : 'active',
  badge: unread?.badge ?? null,
});

/** What the gateway is told of a stored device. */
export const addressOf = ({ platform, token, apnsEnvironment, channelSet }, { kind }) => ({
  platform,
  token,
  apnsEnvironment,
  channelId: platform === 'android' ? androidChannelId(channelOf(kind), channelSet) : null,
});
