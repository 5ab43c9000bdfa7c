import { MINUTE, SECOND } from '../time.js';

export const SIGN_IN_CODE = {
  digits: 6,
  lifetime: 10 * MINUTE,
  tries: 5,
  resendAfter: 30 * SECOND,
};
