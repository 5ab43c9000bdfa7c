import { msg } from '@muster/domain/words';

export const HOW_TO_UPDATE = msg('Get the newest version from your app store.');

/** Only the store can update a phone. */
export const loadNewerBuild = async () => {};
