export { default as DirectoryScreen } from './DirectoryScreen';
