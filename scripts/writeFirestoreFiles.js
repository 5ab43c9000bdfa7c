import { writeFileSync } from 'node:fs';
import { firestoreFiles } from './firestoreFiles.js';
import { fromRoot } from './paths.js';

for (const [name, text] of Object.entries(firestoreFiles())) writeFileSync(fromRoot(name), text);
