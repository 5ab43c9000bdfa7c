import { mdiDeleteOutline } from '@mdi/js';
import { formatSeconds } from '@muster/domain/media/format';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { View } from 'react-native';
import { useClipRecorder } from '../../hooks/media/useClipRecorder';
import { makeStyles, radius, space } from '../../theme';
import IconButton from '../common/IconButton';
import PermissionBanner from '../common/PermissionBanner';
import Stack from '../common/Stack';
import Text from '../common/Text';
import RecordButton from './RecordButton';
import Waveform from './Waveform';

/**
 * `children` beside the microphone, or beside `button` if one is given. While it records, the timer
 * covers them: they stay mounted, so that a text field among them keeps the keyboard open.
 */
export default function ClipRecorder({ done, button, onClip, onKeep = onClip, children }) {
  const styles = useStyles();
  const recorder = useClipRecorder({ onClip, onKeep });
  const [isHeld, setIsHeld] = useState(false);

  return (
    <Stack gap="sm">
      {recorder.wasTried && (
        <PermissionBanner
          permission={recorder.permission}
          message={t('The microphone is off for Muster, so you cannot record.')}
        />
      )}
      <View style={styles.row}>
        <View style={styles.beside}>
          {children}
          {recorder.isRecording && (
            <Stack row style={styles.meter}>
              <Text role="timer" aria-label={t('Recording')} weight="semibold" color="red">
                {formatSeconds(Math.floor(recorder.seconds))}
              </Text>
              <View style={styles.waveform}>
                <Waveform waveform={recorder.waveform.slice(isHeld ? -14 : 0)} progress={1} />
              </View>
              {isHeld ? (
                <Text variant="tiny" color="muted" style={styles.hint}>
                  {t('Slide left to cancel,\nor up to lock')}
                </Text>
              ) : (
                <IconButton
                  icon={mdiDeleteOutline}
                  label={t('Discard the recording')}
                  onPress={recorder.cancel}
                />
              )}
            </Stack>
          )}
        </View>
        {(!recorder.isRecording && button) || (
          <RecordButton recorder={recorder} isHeld={isHeld} onHeldChange={setIsHeld} done={done} />
        )}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  beside: { flex: 1, minHeight: 46, justifyContent: 'center' },
  meter: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: tones.red.ink,
    backgroundColor: colors.card,
  },
  waveform: { flex: 1, maxWidth: 200 },
  hint: { paddingRight: space.lg },
}));
