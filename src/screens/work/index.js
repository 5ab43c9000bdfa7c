export { default as WorkScreen } from './WorkScreen';
