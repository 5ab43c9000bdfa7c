import { mdiMessageAlertOutline, mdiPhoneAlertOutline } from '@mdi/js';
import { CHANNELS } from '@muster/domain/alerts/content';
import { MINUTES_PER_STEP, otherChannel } from '@muster/domain/alerts/escalation';
import { say, t } from '@muster/domain/words';

export const CHANNEL_ICONS = { sms: mdiMessageAlertOutline, call: mdiPhoneAlertOutline };

export const channelOptions = (channels) =>
  channels.map((value) => ({ value, label: say(CHANNELS[value].label) }));

export const describeKeepTrying = (channel) =>
  t(
    '{next, select, sms {An SMS follows after {minutes} minutes for anyone who stays silent.} other {A call follows after {minutes} minutes for anyone who stays silent.}} Then their manager is told.',
    { next: otherChannel(channel), minutes: MINUTES_PER_STEP },
  );
