export { default as DirectoryScreen } from './DirectoryScreen';
export { default as ProfileScreen } from './ProfileScreen';
