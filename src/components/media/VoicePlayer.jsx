import { mdiPause, mdiPlay } from '@mdi/js';
import { formatSeconds } from '@muster/domain/media/format';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVoicePlayback } from '../../hooks/media/useVoicePlayback';
import { sizes, space } from '../../theme';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Waveform from './Waveform';

const STEP_SECONDS = { ArrowRight: 5, ArrowLeft: -5, increment: 5, decrement: -5 };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Plays a voice clip. A press on its waveform moves to that moment. */
export default function VoicePlayer({ url, onLongPress }) {
  const { durationS, waveform } = describeMedia(url);
  const { position, isPlaying, isLoading, toggle, seekTo } = useVoicePlayback(url);
  const track = useRef(null);

  const moveTo = (seconds) => seekTo(Math.min(Math.max(seconds, 0), durationS));
  const step = (name) => name in STEP_SECONDS && moveTo(position + STEP_SECONDS[name]);

  function onPress({ nativeEvent: { pageX } }) {
    // A press by keyboard has no place.
    if (!pageX) return toggle();
    track.current.measureInWindow((left, top, width) =>
      moveTo(((pageX - left) / width) * durationS),
    );
  }

  return (
    <View style={styles.player}>
      <IconButton
        variant="filled"
        icon={isPlaying ? mdiPause : mdiPlay}
        label={isPlaying ? t('Pause') : t('Play')}
        aria-busy={isLoading}
        onPress={toggle}
        onLongPress={onLongPress}
      />
      <Touchable
        ref={track}
        role="slider"
        label={t('Position in the clip')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationS)}
        aria-valuenow={Math.round(position)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ key }) => step(key)}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.track, isLoading && styles.loading]}
      >
        <Waveform waveform={waveform} progress={position / durationS} />
      </Touchable>
      <Text variant="caption" color="slate">
        {formatSeconds(position || durationS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    width: 240,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  track: {
    flex: 1,
    height: sizes.target,
    justifyContent: 'center',
    backgroundColor: 'transparent',
  },
  loading: { opacity: 0.4 },
});
