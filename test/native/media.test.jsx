import { describeMedia } from '@muster/domain/media/reference';
import { mediaUrlsField } from '@muster/domain/media/schemas';
import { SECOND } from '@muster/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, requestRecordingPermissionsAsync } from 'expo-audio';
import { holders as screenHolders } from 'expo-keep-awake';
import Joi from 'joi';
import Form from '../../src/components/common/form/Form';
import AvatarPicker from '../../src/components/media/AvatarPicker';
import PhotosField from '../../src/components/media/PhotosField';
import VoiceClipsField from '../../src/components/media/VoiceClipsField';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import NewGroupScreen from '../../src/screens/chat/NewGroupScreen';
import { COMPANY, findText, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';

// Its route shows the kit's fields instead.
jest.mock('../../src/screens/chat/NewGroupScreen', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const schema = Joi.object({ imageUrls: mediaUrlsField(2), voiceUrls: mediaUrlsField(1) });
const onSubmit = jest.fn();

function KitScreen() {
  const form = useSchemaForm({
    schema,
    defaults: { imageUrls: [], voiceUrls: [] },
    draftKey: 'kit',
    onSubmit,
  });
  return (
    <Form form={form} submitLabel="Submit">
      <AvatarPicker />
      <PhotosField form={form} name="imageUrls" label="Photos" most={2} />
      <VoiceClipsField form={form} name="voiceUrls" label="Clips" most={1} />
    </Form>
  );
}

const wait = (time) => act(() => jest.advanceTimersByTimeAsync(time));

async function holdMicrophone() {
  const microphone = await screen.findByRole('button', { name: 'Record a voice clip' });
  await act(async () => fireEvent(microphone, 'responderGrant', { nativeEvent: {} }));
  await wait(SECOND);
  return () => act(async () => fireEvent(microphone, 'responderRelease'));
}

test('the microphone is asked for at first use, and a clip ends by itself at 60 s and plays', async () => {
  const sent = () => backend.list(`${COMPANY}/conversations/ann_ben/messages`);
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  launchAsAnn({ path: 'chat/ann_ben' });
  await findText('Write the first one below.');
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  await holdMicrophone();
  expect(await findText('Open settings')).toBeOnTheScreen();

  await holdMicrophone();
  expect(screenHolders.size).toBe(1);
  jest.setSystemTime(Date.now() + 58 * SECOND);
  await wait(2 * SECOND);
  expect(sent()).toEqual([]);
  await press('Send');
  await waitFor(() => expect(sent()).toMatchObject([{ kind: 'voice', durationS: 60 }]));
  await press('Play');
  expect(backend.list(`${COMPANY}/media/${sent()[0].id}/chunks`)).toHaveLength(1);
  await waitFor(() => expect(screenHolders.size).toBe(1));
  await press('Pause');
  await waitFor(() => expect(screenHolders.size).toBe(0));
  expect(createAudioPlayer.mock.calls[0][0]).toMatch(/^file:\/\/\/document\/.*\.m4a$/);
});

test('a form’s photos and clips survive a restart, and a profile photo is uploaded', async () => {
  NewGroupScreen.mockImplementation(KitScreen);
  launchAsAnn({ path: 'new-group' });
  for (const name of ['Add photos', 'Camera', 'Take the photo']) await press(name);
  const letGo = await holdMicrophone();
  await letGo();
  await findText('1 of 1');
  screen.unmount();

  launchAsAnn({ path: 'new-group' });
  for (const name of ['Photo 1', 'Close', 'Submit']) await press(name);
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  expect(Object.values(onSubmit.mock.calls[0][0]).flat().map(describeMedia)).toMatchObject([
    { kind: 'image', width: 2048, height: 1536 },
    { kind: 'voice', mimeType: 'audio/mp4' },
  ]);

  for (const name of ['Change your photo', 'Photo library']) await press(name);
  const avatarUrl = () => backend.list(`${COMPANY}/members`)[0].avatarUrl;
  await waitFor(() => expect(avatarUrl()).toMatch(/^media:/));
  expect(backend.list(`${COMPANY}/media`)).toMatchObject([
    { parent: 'members/ann', url: avatarUrl() },
  ]);
});
