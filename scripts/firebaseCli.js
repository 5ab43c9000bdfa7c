import which from 'which';

// Not a devDependency: that would hide an installed CLI, which already has its Firestore emulator.
export const firebaseCli = () =>
  which.sync('firebase', { nothrow: true })
    ? ['firebase']
    : ['npx', '--yes', 'firebase-tools@14.27.0'];
