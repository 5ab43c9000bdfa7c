jest.mock('expo-file-system', () => require('../support/fileSystem'));

jest.mock('expo-audio', () => {
  const { File } = require('../support/fileSystem');
  const granted = async () => ({ status: 'granted' });
  let startedAt;
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    isRecording: false,
    prepareToRecordAsync: async () => new File(recorder.uri).write(new Uint8Array(9)),
    record() {
      startedAt = Date.now();
      recorder.isRecording = true;
    },
    getStatus: () => ({ durationMillis: Date.now() - startedAt, metering: -10 }),
    stop: async () => Object.assign(recorder, { isRecording: false }),
  };
  return {
    RecordingPresets: {},
    useAudioRecorder: () => recorder,
    setAudioModeAsync: jest.fn(async () => {}),
    getRecordingPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
    requestRecordingPermissionsAsync: jest.fn(granted),
    createAudioPlayer: jest.fn(() => ({
      isLoaded: true,
      addListener: () => ({ remove: jest.fn() }),
      play: jest.fn(),
      pause: jest.fn(),
      release: jest.fn(),
    })),
  };
});

jest.mock('expo-keep-awake', () => {
  const holders = new Set();
  return {
    holders,
    activateKeepAwakeAsync: async (holder) => void holders.add(holder),
    deactivateKeepAwake: async (holder) => void holders.delete(holder),
  };
});

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const granted = async () => ({ status: 'granted' });
  return {
    Camera: {
      getCameraPermissionsAsync: jest.fn(granted),
      requestCameraPermissionsAsync: jest.fn(granted),
    },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }),
      }));
      useEffect(() => void onCameraReady?.(), [onCameraReady]);
      return null;
    },
  };
});

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///picked.jpeg' }] })),
}));

jest.mock('expo-image-manipulator', () => {
  const { File } = require('../support/fileSystem');
  const contextOf = (size) => ({
    resize: contextOf,
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      async saveAsync() {
        const file = new File(`file:///cache/${size.width}.jpg`);
        file.write(new Uint8Array(size.width));
        return file;
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => contextOf({ width: 4000, height: 3000 }) },
  };
});

beforeEach(() => require('../support/fileSystem').disk.clear());
