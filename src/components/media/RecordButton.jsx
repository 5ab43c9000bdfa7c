import { mdiMicrophone } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useRef } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { noteTap } from '../../utils/lastTap';
import Icon from '../common/Icon';

const SLIDE = 70;
const LONGEST_TAP = 350;
const ACTIVATE = [{ name: 'activate' }];

/**
 * Hold to record, and let go to finish. Sliding left cancels and sliding up locks. A tap, a key or a
 * screen reader starts it locked, and the next press finishes. `done` is that press's `{ icon, label }`.
 */
export default function RecordButton({ recorder, isHeld, onHeldChange, done }) {
  const styles = useStyles();
  const grip = useRef(null);
  const isLocked = recorder.isRecording && !isHeld;
  const toggle = () => (recorder.isRecording ? recorder.finish() : recorder.start());

  function letGo() {
    grip.current = null;
    onHeldChange(false);
  }

  function onGrant({ nativeEvent: { pageX, pageY } }) {
    if (!recorder.isRecording) {
      grip.current = { pageX, pageY, since: Date.now() };
      onHeldChange(true);
    }
    toggle();
  }

  function onMove({ nativeEvent: { pageX, pageY } }) {
    if (!grip.current) return;
    const isCancelled = grip.current.pageX - pageX > SLIDE;
    if (isCancelled) recorder.cancel();
    if (isCancelled || grip.current.pageY - pageY > SLIDE) letGo();
  }

  function onRelease(event) {
    noteTap(event);
    // With nothing recorded yet, the finger left to answer the question about the microphone.
    const wasHeld = grip.current && Date.now() - grip.current.since > LONGEST_TAP;
    if (wasHeld && recorder.seconds > 0) recorder.finish();
    letGo();
  }

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={isLocked ? done.label : t('Record a voice clip')}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={toggle}
      onKeyDown={({ key, repeat }) => !repeat && (key === 'Enter' || key === ' ') && toggle()}
      onContextMenu={(event) => event.preventDefault()}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={onGrant}
      onResponderMove={onMove}
      onResponderRelease={onRelease}
      onResponderTerminate={letGo}
      style={[styles.button, isHeld && styles.held]}
    >
      <Icon path={isLocked ? done.icon : mdiMicrophone} color="onBrand" />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  button: {
    padding: 10,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    pointerEvents: 'box-only',
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none',
  },
  held: { backgroundColor: tones.red.ink, transform: [{ scale: 1.2 }] },
}));
