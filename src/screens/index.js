// Screens that load after the first paint. A route named `Name` shows `NameScreen`.
export * from './auth';
export * from './chat';
export * from './directory';
export * from './me';
export * from './work';
