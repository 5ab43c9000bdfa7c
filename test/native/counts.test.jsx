import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';
import { screen } from '@testing-library/react-native';
import { COMPANY, findText, launchAsAnn } from './support/app';
import { backend, client } from './support/backend';

test('unread reports and announcements are counted past their first page', async () => {
  for (let index = 1; index <= 40; index += 1) {
    const at = Date.now() + 1000 + index;
    backend.put(`${COMPANY}/reports/${index}`, {
      authorId: 'ben',
      recipientId: 'ann',
      readAt: null,
      createdAt: at,
    });
    backend.put(`${COMPANY}/announcements/${index}`, {
      ...PLAIN_ANNOUNCEMENT,
      authorId: index === 1 ? 'ann' : 'ben',
      title: 'News',
      publishedAt: at,
    });
    if (index > 5 && index < 39)
      backend.put(`${COMPANY}/members/ann/announcementsRead/${index}`, { publishedAt: at });
  }
  launchAsAnn({ path: 'work' });
  expect(await findText('40 unread reports')).toBeOnTheScreen();
  expect(await findText('6 unread announcements')).toBeOnTheScreen();
});

test('nobody is told that they are up to date before the server has answered', async () => {
  const { watchQuery } = client;
  jest
    .spyOn(client, 'watchQuery')
    .mockImplementation((query, listener) =>
      query.path.endsWith('/tasks') ? undefined : watchQuery(query, listener),
    );
  launchAsAnn({ path: 'work' });
  expect(await findText('Checking…')).toBeOnTheScreen();
  expect(screen.queryByText('You are up to date')).toBeNull();
});
