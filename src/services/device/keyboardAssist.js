// A phone's own navigator and modals look after the focus.

export const assistKeyboard = () => () => {};
