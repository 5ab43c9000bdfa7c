const CHANNELS = {
  messages: 'messages',
  mentions: 'messages',
  alerts: 'alerts',
  rollCalls: 'alerts',
};

/** The Android channel of a kind of notification. */
export const channelOf = (kind) => CHANNELS[kind] ?? 'work';

/** A phone moves to its next set of channels after a sign-out that the server did not hear of. */
export const androidChannelId = (channel, channelSet) =>
  channelSet === 0 ? channel : `${channel}-${channelSet}`;

export const isUrgent = (kind) => channelOf(kind) === 'alerts';

/** Stands among a member's silenced kinds when they want no mail about what they have not seen. */
export const UNSEEN_MAIL = 'unseen';

/** The chat or item that a path opens, whichever place in it. */
export const itemOf = (path) => path.split('?')[0];
