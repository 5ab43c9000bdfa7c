import toWav from 'audiobuffer-to-wav';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { dropTemporary, readBytes } from '../storage/files';

const SAMPLE_RATE = 16_000;

export const microphonePermission = {
  // expo-audio's own check would show the browser's question before the first use.
  check: async () => ({
    status: (await navigator.permissions.query({ name: 'microphone' })).state,
  }),
  request: () => requestRecordingPermissionsAsync(),
};

/** Browsers record Opus, which iOS does not play, so it becomes mono WAV. */
export async function takeRecording(uri) {
  const { buffer: recorded } = await readBytes(uri);
  dropTemporary(uri);
  const sound = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(recorded);

  const mono = new OfflineAudioContext(1, sound.length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(mono, { buffer: sound });
  source.connect(mono.destination);
  source.start();
  return { bytes: new Uint8Array(toWav(await mono.startRendering())), mimeType: 'audio/wav' };
}
