export const watchBackButton = () => () => {};
