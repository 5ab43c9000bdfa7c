import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';
import { COMPANY, fill, findText, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';

test('search opens from Work, and finds a colleague, an app and an announcement', async () => {
  const news = { authorId: 'ben', title: 'Parking', body: 'Use the lot.', publishedAt: 1 };
  backend.put(`${COMPANY}/announcements/one`, { ...PLAIN_ANNOUNCEMENT, ...news });
  backend.functions['announcements.markRead'] = jest.fn();
  launchAsAnn({ path: 'work' });
  await press('Search');

  await fill('Search Muster', 'roy');
  await findText('Cat Roy');
  await fill('Search Muster', 'trip');
  await press('Apps', 'radio');
  await fill('Search Muster', 'park');
  await findText('Nothing found');
  await press('All', 'radio');
  await press(/Parking/);
  expect(await findText('Use the lot.')).toBeOnTheScreen();
});
