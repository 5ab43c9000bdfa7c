import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsConnected } from '../../redux/connection';
import { selectScope } from '../../redux/session';
import { loadMedia } from '../../services/media/load';

/** `{ uri, error }` for a media URL, both empty while it loads. It tries again on reconnecting. */
export function useMediaUri(url, { isThumbnail = false } = {}) {
  const scope = useSelector(selectScope);
  const isConnected = useSelector(selectIsConnected);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isWanted = true;
    loadMedia({ ...scope, url, isThumbnail }).then(
      (uri) => isWanted && setOutcome({ url, uri }),
      (error) => isWanted && setOutcome({ url, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [scope, url, isThumbnail, isConnected]);

  return outcome.url === url ? outcome : {};
}
