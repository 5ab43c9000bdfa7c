// A browser takes no pushes. An open page shows notifications by itself.

export const setPushOwner = () => {};

export const keepRegistered = () => {};
