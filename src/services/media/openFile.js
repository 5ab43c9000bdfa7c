// A phone's share sheet holds both: the apps that open a file, and the places to save it.
export { saveFile as openFile } from '../device/saveFile';
