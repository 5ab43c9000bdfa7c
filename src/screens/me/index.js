export { default as MeScreen } from './MeScreen';
