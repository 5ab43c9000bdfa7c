export { default as AccountScreen } from './AccountScreen';
export { default as EditProfileScreen } from './EditProfileScreen';
export { default as MeScreen } from './MeScreen';
