export const describeDevice = () => ({ userAgent: navigator.userAgent });
