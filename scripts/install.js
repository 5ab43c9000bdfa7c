// Runs before every script, so it may import nothing that needs installing.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const LOCK_FILE = 'package-lock.json';
const STAMP_FILE = 'node_modules/.muster-lock-hash';

const lockHash = () => createHash('sha256').update(readFileSync(LOCK_FILE)).digest('hex');

// `npm pack` leaves the lock file out.
const isLocked = existsSync(LOCK_FILE);
const isCurrent =
  isLocked && existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === lockHash();

if (!isCurrent) {
  console.log('Installing dependencies…');
  execSync(`npm ${isLocked ? 'ci' : 'install'} --include=dev --no-audit --no-fund`, {
    stdio: 'inherit',
  });
  writeFileSync(STAMP_FILE, lockHash());
}
