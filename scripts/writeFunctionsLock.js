import { writeFileSync } from 'node:fs';
import { functionsLock } from './functionsLock.js';
import { fromRoot } from './paths.js';

writeFileSync(fromRoot('functions', 'package-lock.json'), JSON.stringify(functionsLock(), null, 2));
