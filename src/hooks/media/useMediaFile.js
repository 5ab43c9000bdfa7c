import { savedNameOf } from '@muster/domain/media/pictures';
import { describeMedia } from '@muster/domain/media/reference';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectScope } from '../../redux/session';
import { saveFile } from '../../services/device/saveFile';
import { loadMedia } from '../../services/media/load';
import { openFile } from '../../services/media/openFile';
import { readBytes } from '../../services/storage/files';
import { useAction } from '../useAction';

/** `open()` and `save()` for a media URL. `progress` is null unless it is being fetched. */
export function useMediaFile(url) {
  const scope = useSelector(selectScope);
  const [progress, setProgress] = useState(0);

  const [handTo, isBusy] = useAction(async (receive) => {
    const { mimeType } = describeMedia(url);
    const bytes = await readBytes(await loadMedia({ ...scope, url }, setProgress));
    await receive({ name: savedNameOf(url), mimeType, bytes });
  });

  return {
    open: () => handTo(openFile),
    save: () => handTo(saveFile),
    progress: isBusy ? progress : null,
  };
}
