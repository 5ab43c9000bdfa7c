export { default as UnsentScreen } from './UnsentScreen';
