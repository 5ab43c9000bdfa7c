export { default as CreateOrJoinScreen } from './CreateOrJoinScreen';
