import { mdiMessageAlertOutline, mdiPhoneAlertOutline } from '@mdi/js';

export const CHANNEL_ICONS = { sms: mdiMessageAlertOutline, call: mdiPhoneAlertOutline };
