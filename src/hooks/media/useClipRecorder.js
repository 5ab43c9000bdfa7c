import { VOICE_SECONDS } from '@muster/domain/media/reference';
import { loudnessOf, WAVEFORM_BARS, waveformOf } from '@muster/domain/media/waveform';
import { Refusal } from '@muster/domain/refusal';
import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { useIsFocused } from '@react-navigation/native';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectScope } from '../../redux/session';
import { createMedia } from '../../services/media/local';
import { microphonePermission, takeRecording } from '../../services/media/microphone';
import { stopPlayback } from '../../services/media/playback';
import { dropTemporary } from '../../services/storage/files';
import { logWarning } from '../../utils/log';
import { tellFailure } from '../../utils/feedback';
import { usePermission } from '../usePermission';
import { useScreenOn } from '../useScreenOn';

// The low-quality preset is AMR on Android, which nothing else plays.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};
const METER_EVERY = 100;
const SHORTEST_SECONDS = 0.5;
const SILENT = { seconds: 0, waveform: '0'.repeat(WAVEFORM_BARS) };

const allowRecording = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/**
 * Records a clip, and gives `onClip` its media URL at `finish()`. One that the person did not finish,
 * as its time was up or its screen was left, goes to `onKeep` instead.
 */
export function useClipRecorder({ onClip, onKeep }) {
  const scope = useSelector(selectScope);
  const recorder = useAudioRecorder(SPEECH);
  const permission = usePermission(microphonePermission);
  const [meter, setMeter] = useState(null);
  const [wasTried, setWasTried] = useState(false);
  const take = useRef(null);
  const isRecording = meter !== null;
  useScreenOn(isRecording);

  async function openMicrophone() {
    if (!permission.isGranted && !(await permission.ask())) return false;
    stopPlayback();
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    return true;
  }

  const handTo = (receive) => async (uri, seconds, levels) => {
    if (seconds < SHORTEST_SECONDS) {
      dropTemporary(uri);
      throw new Refusal(t('That was too short. Hold the button while you speak.'));
    }
    const durationS = Math.min(Math.round(seconds), VOICE_SECONDS);
    const facts = { kind: 'voice', durationS, waveform: waveformOf(levels) };
    await receive(await createMedia(scope, { ...facts, ...(await takeRecording(uri)) }));
  };

  async function end(handle) {
    const ending = take.current;
    if (!ending || ending.isEnding) return;
    ending.isEnding = true;
    setMeter(null);
    try {
      if (!recorder.isRecording && !(await ending.opening)) return;
      const seconds = recorder.getStatus().durationMillis / SECOND;
      await recorder.stop().finally(() => allowRecording(false));
      await handle(recorder.uri, seconds, ending.levels);
    } finally {
      take.current = null;
    }
  }

  const finish = () => end(handTo(onClip)).catch(tellFailure);
  const interrupt = useEffectEvent(() => end(handTo(onKeep)).catch(tellFailure));
  const cancel = () => end(dropTemporary).catch(logWarning);

  async function start() {
    if (take.current) return;
    take.current = { levels: [], opening: openMicrophone().catch(tellFailure) };
    setMeter(SILENT);
    setWasTried(true);
    if (!(await take.current.opening)) await cancel();
  }

  const measure = useEffectEvent(() => {
    if (!take.current || !recorder.isRecording) return;
    const { durationMillis, metering } = recorder.getStatus();
    const seconds = durationMillis / SECOND;
    const level = loudnessOf(metering);
    take.current.levels.push(level);
    setMeter((before) => before && { seconds, waveform: before.waveform.slice(1) + level });
    if (durationMillis + METER_EVERY >= VOICE_SECONDS * SECOND) interrupt();
  });

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => measure(), METER_EVERY);
    return () => clearInterval(timer);
  }, [isRecording]);

  // Nothing is recorded out of sight. A layout effect ends before expo-audio lets go of the recorder.
  const isFocused = useIsFocused();
  useLayoutEffect(() => () => void interrupt(), [isFocused]);

  return { ...(meter ?? SILENT), isRecording, wasTried, permission, start, finish, cancel };
}
