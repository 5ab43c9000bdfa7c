// What only a browser has: an address bar, an Escape key and a service worker.

export const forgetAddress = () => {};

export const watchEscape = () => () => {};

export const keepAppOffline = async () => {};
