import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { watchIncomingFiles } from '../../services/media/incomingFiles';

// A chat and its thread can be open side by side. Files go to the one that was last opened or claimed.
const takers = new Set();

function claim(id) {
  takers.delete(id);
  takers.add(id);
}

/** Gives `onFiles` what is pasted or dropped on this screen. Returns `{ isDragging, claim }`. */
export function useIncomingFiles(onFiles) {
  const id = useId();
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (!isFocused) return;
    claim(id);
    const isTaker = () => [...takers].at(-1) === id;
    const stop = watchIncomingFiles({
      onFiles: (sources) => isTaker() && take(sources),
      onDragging: (isOver) => setIsDragging(isOver && isTaker()),
    });
    return () => {
      stop();
      takers.delete(id);
    };
  }, [isFocused, id]);

  return { isDragging, claim: () => claim(id) };
}
