import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectIdentity } from '../../redux/session';
import { watchAccount } from '../../services/auth/account';
import { watchOffers } from '../../services/auth/membership';
import { isInForeground, watchForeground } from '../../services/device/foreground';
import { logWarning } from '../../utils/log';

/** The user's `offers`, kept current while the app is in front. One that `isLate` was not there at first. */
export function useOffers() {
  const isInFront = useSyncExternalStore(watchForeground, isInForeground);
  const [{ first, latest, hasFailed }, setState] = useState({});

  useEffect(() => {
    if (!isInFront) return undefined;
    return watchOffers({
      onRows: (rows) =>
        setState((state) => ({
          first: state.first ?? (state.hasFailed ? [] : rows),
          latest: rows,
        })),
      onError: () => setState((state) => ({ ...state, hasFailed: true })),
    });
  }, [isInFront]);

  const wasThere = ({ memberId }) => first.some((offer) => offer.memberId === memberId);
  return { offers: latest?.map((offer) => ({ ...offer, isLate: !wasThere(offer) })), hasFailed };
}

/** `{ companyName, isRefused }` if the user has asked to join a company that wants to approve them. */
export function useJoinRequest() {
  const uid = useSelector(selectIdentity)?.uid;
  const [request, setRequest] = useState(null);
  useEffect(() => {
    const onRows = ([account]) => setRequest(account?.joinRequest);
    return uid && watchAccount({ uid }, { onRows, onStale() {}, onError: logWarning });
  }, [uid]);
  return request;
}
