import { mdiMessageAlertOutline, mdiPhoneAlertOutline } from '@mdi/js';
import { CHANNELS } from '@muster/domain/alerts/content';
import { MINUTES_PER_STEP, otherChannel } from '@muster/domain/alerts/escalation';

export const CHANNEL_ICONS = { sms: mdiMessageAlertOutline, call: mdiPhoneAlertOutline };

export const channelOptions = (channels) =>
  channels.map((value) => ({ value, label: CHANNELS[value].label }));

export const describeKeepTrying = (channel) =>
  `${CHANNELS[otherChannel(channel)].phrase} follows after ${MINUTES_PER_STEP} minutes for anyone who stays silent. Then their manager is told.`;
