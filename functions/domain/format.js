import { Refusal } from './refusal.js';
import { t } from './words.js';

/** The database's format. A release that changes a stored shape, or a call's input, raises it. */
export const FORMAT = 2;

const OTHER_FORMAT = 'out-of-range';

/** A write's id also names its format. A field of its own would stay behind, and vouch for the next write. */
export const stampOf = (writeId) => `${FORMAT}:${writeId}`;

export const writeIdIn = (stamp) => stamp?.split(':').at(-1);

/** For an app whose format is not the server's. Unlike other refusals, it ends with an update. */
export const formatRefusal = (isAppOlder) =>
  new Refusal(
    isAppOlder
      ? t('Update Muster to go on.')
      : t('Your company’s server has yet to be updated for this version of Muster.'),
    { code: OTHER_FORMAT },
  );

export const isFormatRefusal = (error) => error.code === OTHER_FORMAT;
