import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

let current = null;

export const stopPlayback = () => current?.stop();

/**
 * Plays a clip from `startAt` seconds, and stops any other. Resolves to `{ seekTo, stop }`.
 * `onEnd` gets `{ isFinished, error }` once, however it ends.
 */
export async function playClip(uri, { startAt, onPosition, onEnd }) {
  await setAudioModeAsync({ playsInSilentMode: true });
  stopPlayback();
  const player = createAudioPlayer(uri, { updateInterval: 100 });
  const playback = { seekTo: (seconds) => player.seekTo(seconds), stop };
  let phase = 'loading';

  function stop(outcome = {}) {
    if (current !== playback) return;
    current = null;
    subscription.remove();
    player.pause();
    player.release();
    onEnd(outcome);
  }

  async function begin() {
    phase = 'starting';
    if (startAt > 0) await player.seekTo(startAt);
    if (current === playback) player.play();
  }

  function onStatus({ error, isLoaded, isBuffering, playing, didJustFinish, currentTime }) {
    if (error || didJustFinish) stop({ isFinished: true, error });
    else if (phase === 'loading' && isLoaded) begin().catch((cause) => stop({ error: cause }));
    else if (playing) {
      phase = 'playing';
      onPosition(currentTime);
    }
    // The system pauses it for a call, or when headphones are pulled out.
    else if (phase === 'playing' && isLoaded && !isBuffering && player.paused) stop();
  }

  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  current = playback;
  if (player.isLoaded) await begin();
  return playback;
}
