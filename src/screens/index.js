// Screens that load after the first paint. A route named `Name` shows `NameScreen`.
export { default as PaperTheme } from '../components/common/PaperTheme';
export * from './auth';
export * from './chat';
export * from './directory';
export * from './me';
export * from './work';
export * from './admin';
export * from './teams';
export * from './notifications';
export * from './alerts';
export { default as BackgroundScreen } from './BackgroundScreen';
export * from './mail';
export * from './reports';
export * from './tasks';
export * from './announcements';
export * from './requests';
export * from './sales';
export * from './attendance';
