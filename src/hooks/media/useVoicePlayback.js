import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectScope } from '../../redux/session';
import { loadMedia } from '../../services/media/load';
import { playClip } from '../../services/media/playback';
import { logWarning } from '../../utils/log';
import { tellFailure } from '../../utils/feedback';
import { useAction } from '../useAction';
import { useScreenOn } from '../useScreenOn';

/** A clip has no player and costs no download until it is played. `position` is in seconds. */
export function useVoicePlayback(url) {
  const scope = useSelector(selectScope);
  const [playback, setPlayback] = useState(null);
  const [position, setPosition] = useState(0);
  const isMounted = useRef(false);
  useScreenOn(playback !== null);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      playback?.stop();
    };
  }, [playback]);

  function onEnd({ isFinished, error }) {
    setPlayback(null);
    if (isFinished) setPosition(0);
    if (!error) return;
    logWarning(error);
    tellFailure(new Refusal(t('This clip cannot be played.')));
  }

  const [play, isLoading] = useAction(async () => {
    const uri = await loadMedia({ ...scope, url });
    if (isMounted.current)
      setPlayback(await playClip(uri, { startAt: position, onPosition: setPosition, onEnd }));
  });

  return {
    position,
    isLoading,
    isPlaying: playback !== null,
    toggle: () => (playback ? playback.stop() : play()),
    seekTo(seconds) {
      setPosition(seconds);
      playback?.seekTo(seconds).catch(logWarning);
    },
  };
}
