// What only a browser has: an address bar, shortcut keys, a pointer and a service worker.

export const forgetAddress = () => {};

export const setTooltip = () => {};

export const watchEscape = () => () => {};

export const SEARCH_KEY = '';

export const watchSearchKey = () => () => {};

export const watchChatKeys = () => () => {};

export const keepAppOffline = async () => {};

export const hasMouse = () => false;

export const readPointer = () => null;

export const setPageLanguage = () => {};
export const bringIntoView = () => {};
