import { File } from 'expo-file-system';

/** The content of a file from the document picker. */
export const pickedBytes = ({ uri }) => new File(uri).bytes();
