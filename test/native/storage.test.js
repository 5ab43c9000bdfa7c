import AsyncStorage from '@react-native-async-storage/async-storage';
import { openMemberStorage } from '../../src/services/storage/memberStorage';

test.each([
  ['stands if nothing follows it', () => null, 'First'],
  ['does not undo a later write', (shelf) => shelf.write('note', 'Second'), 'Second'],
  ['does not undo a removal', (shelf) => shelf.remove('note'), null],
])('a draft that had to wait for room %s', async (title, meanwhile, expected) => {
  const { draftShelf } = openMemberStorage('ann');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await Promise.all([draftShelf.write('note', 'First'), meanwhile(draftShelf)]);
  expect(await draftShelf.read('note')).toBe(expected);
});
