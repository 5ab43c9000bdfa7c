// An account's sign-ins are numbered, and each token carries its own as `signIn`. One from 0.1.0 counts
// as 0. `signOut` on the account and on its member record ends all `upTo` a number, `except` one.

export const isSignedOut = (signIn, { signOut }) =>
  Boolean(signOut) && signIn <= signOut.upTo && signIn !== signOut.except;
