export const HOW_TO_UPDATE = 'Get the newest version from your app store.';

/** Only the store can update a phone. */
export const loadNewerBuild = async () => {};
