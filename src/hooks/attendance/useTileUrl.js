import { useEffect, useState } from 'react';
import { fetchSettings } from '../../config/settings';
import { logWarning } from '../../utils/log';

/** The operator's own tile server, if they have named one. By default nobody learns where staff are. */
export function useTileUrl() {
  const [tileUrl, setTileUrl] = useState(null);
  useEffect(() => {
    fetchSettings().then((settings) => setTileUrl(settings.tileUrl), logWarning);
  }, []);
  return tileUrl;
}
