import { t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import {
  fetchIdentity,
  isSignedOutElsewhere,
  wasSignedOut,
  watchAccount,
  watchUser,
} from '../services/auth/account';
import { isDenial, reconnect } from '../services/backend/requests';
import { watchFocus } from '../services/device/focus';
import { watchForeground } from '../services/device/foreground';
import { watchNetwork } from '../services/device/network';
import { logError, logWarning } from '../utils/log';
import { loadAppearance } from './appearance';
import {
  closeMemberData,
  closeSession,
  openSession,
  reopenLastSession,
  signOut,
} from './changeSession';
import { compareFormats, connectionChanged, selectIsConnected, selectIsOnline } from './connection';
import { selectIdentity } from './session';

const RENEW_AGAIN_AFTER = 3000;

const resumeOutbox =
  () =>
  (dispatch, getState, { outbox }) =>
    outbox?.resume().catch(logError);

function followDevice(dispatch, getState) {
  function wake() {
    dispatch(resumeOutbox());
    if (!selectIsConnected(getState())) reconnect().catch(logWarning);
  }

  const stopNetwork = watchNetwork((isOnline) => {
    if (isOnline === selectIsOnline(getState())) return;
    if (isOnline) wake();
    dispatch(connectionChanged({ isOnline }));
  });
  const stopFocus = watchFocus(() => dispatch(resumeOutbox()));
  return [stopNetwork, stopFocus, watchForeground((isInFront) => isInFront && wake())];
}

const adoptUser = (uid) => async (dispatch, getState) => {
  const identity = selectIdentity(getState());
  if (uid && (await wasSignedOut())) {
    await dispatch(signOut());
  } else if (uid && uid !== identity?.uid) {
    await dispatch(openSession(await fetchIdentity({ renew: false })));
  } else if (!uid && identity) {
    await dispatch(
      closeSession({ notice: t('You were signed out. Sign in again.'), keepUnsent: true }),
    );
  }
};

const adoptClaims =
  ({ id: uid, claims }) =>
  async (dispatch, getState) => {
    const identity = selectIdentity(getState());
    if (identity?.uid !== uid) return;

    if (claims && !shallowEqual(identity, { uid, ...claims })) {
      await dispatch(openSession(await fetchIdentity({ renew: true })));
    } else if (!claims && identity.companyId) {
      await dispatch(signOut(t('You are no longer a member of that company.')));
    }
  };

const wipeIfSignedOut = () => async (dispatch, getState) => {
  if (selectIdentity(getState()) && (await isSignedOutElsewhere()))
    await dispatch(signOut(t('This device was signed out.')));
};

/**
 * Keeps the session in step with Firebase Auth and with the account's document, which changes when
 * the person joins a company, gets another role or is removed, and is refused to a device that was
 * signed out. `firstLists` are the live queries of the first screen. Returns the function that stops it.
 */
export const followSession = (firstLists) => (dispatch, getState) => {
  const oneAtATime = pLimit(1);
  let stopAccount;
  let renewTimer;

  // Opening and closing both take several steps, and must not interleave.
  function inTurn(step, onError = logError) {
    oneAtATime(dispatch, step).catch(onError);
  }

  function setLive(isLive) {
    const wasConnected = selectIsConnected(getState());
    dispatch(connectionChanged({ isLive }));
    if (!isLive || wasConnected) return;
    dispatch(resumeOutbox());
    dispatch(compareFormats()).catch(logWarning);
  }

  function onAccount(account) {
    clearTimeout(renewTimer);
    inTurn(adoptClaims(account), (error) => {
      logWarning(error);
      renewTimer = setTimeout(() => onAccount(account), RENEW_AGAIN_AFTER);
    });
  }

  function onError(error) {
    logWarning(error);
    setLive(false);
    if (isDenial(error)) inTurn(wipeIfSignedOut(), logWarning);
  }

  function onUid(uid) {
    stopAccount?.();
    setLive(false);
    inTurn(adoptUser(uid));
    const onRows = ([account = { id: uid, claims: null }]) => {
      setLive(true);
      onAccount(account);
    };
    stopAccount = uid && watchAccount({ uid }, { onRows, onStale: () => setLive(false), onError });
  }

  inTurn(loadAppearance());
  inTurn(reopenLastSession(firstLists));
  const stops = followDevice(dispatch, getState);
  // This loads Firebase, which must not go ahead of the reads from disk.
  inTurn(() => stops.push(watchUser(onUid, onError)));

  return () => {
    inTurn(() => {
      clearTimeout(renewTimer);
      [...stops, stopAccount].forEach((stop) => stop?.());
    });
    inTurn(closeMemberData());
  };
};
