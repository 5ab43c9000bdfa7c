import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchIncomingFiles } from '../../services/media/incomingFiles';

/** Gives `onFiles` what is pasted or dropped on this screen. Returns whether a file is held over it. */
export function useIncomingFiles(onFiles) {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (isFocused)
      return watchIncomingFiles({ onFiles: (sources) => take(sources), onDragging: setIsDragging });
  }, [isFocused]);

  return isDragging;
}
