import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { accountQuery } from '../../redux/auth/queries';
import { selectIdentity } from '../../redux/session';
import { fetchSignIn } from '../../services/auth/account';
import { logWarning } from '../../utils/log';
import { useLive } from '../useLive';

/** Where the user is signed in: `here`, and the `others`, latest first. The rest is as in `useLive`. */
export function useDevices() {
  const account = useLive(accountQuery, { uid: useSelector(selectIdentity)?.uid });
  const [signIn, setSignIn] = useState(null);
  useEffect(() => {
    if (account.status === 'live') fetchSignIn().then(setSignIn, logWarning);
  }, [account.status]);

  const { [signIn]: here, ...rest } = account.row?.devices ?? {};
  const others = Object.entries(rest)
    .map(([id, device]) => ({ id, ...device }))
    .sort((a, b) => b.seenAt - a.seenAt);
  return { ...account, isLoaded: account.isLoaded && signIn !== null, signIn, here, others };
}
