/** A phone's build is one bundle. */
export const loadSharedBundle = async () => {};
