import { countryOfPhone } from '@muster/domain/directory/contact';
import { listSetting } from '../platform/settings.js';
import { postToGateway } from './gateway.js';

/** Calls and SMS cost money, so only the countries that the operator lists are dialled. */
export const mayDial = (phone) =>
  listSetting('DIAL_COUNTRIES').some((country) => country.toUpperCase() === countryOfPhone(phone));

export const Alerter = {
  /**
   * `channel` is 'call' or 'sms'. A call plays `clip`, `{ mimeType, base64 }`, or speaks the text.
   * The gateway reports statuses under `id`, and drops a second request that has the same one.
   */
  dispatch: (phone, channel, text, clip, id) => postToGateway(channel, { phone, text, clip }, id),
};
