import { randomUUID } from 'node:crypto';
import { RECALLED } from '@muster/domain/chat/conversation';
import { mentionFields } from '@muster/domain/chat/mentions';
import { MOST_TALLIED } from '@muster/domain/chat/tally';
import { addMessages } from '../../dev/data/chat.js';
import { button, row, signIn } from '../../dev/drive/app.js';
import { countAppWork } from '../../dev/drive/appWork.js';
import { countReads } from '../../dev/drive/reads.js';
import { untilTriggersIdle } from '../../dev/drive/triggers.js';
import { fetchRow } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addCrew, numbered } from '../support/chat.js';

test('a message to a closed chat costs one read, and its badge stays true past the tally', async ({
  device,
}) => {
  const unread = MOST_TALLIED + 2;
  const { company, chat, ann, ben } = await addCrew((people) => numbered(people.ann, 1, unread));
  await untilTriggersIdle();
  const page = await device();
  await countReads(page);
  await signIn(page, ben);
  const expectTotal = (count) =>
    expect(page).toHaveTitle(count > 0 ? `(${count}) Muster` : 'Muster');
  const recall = (id) => chat.ref.collection('messages').doc(id).update(RECALLED);
  await expectTotal(unread);

  await row(page, 'Crew').click({ button: 'right' });
  await button(page, 'Mute').click();
  await expectTotal(0);
  await expect
    .poll(() => fetchRow(company.ref.collection(`members/${ben.id}/chatStates`).doc(chat.id)))
    .toMatchObject({ muted: true });

  const mention = { id: randomUUID(), from: ann, body: `@${ben.name}`, ...mentionFields([ben]) };
  await addMessages(chat, [mention]);
  await expectTotal(unread + 1);
  const work = await countAppWork(page, async () => {
    await addMessages(chat, [{ from: ann, body: 'One more' }]);
    await expectTotal(unread + 2);
  });
  expect(work).toMatchObject({ reads: 1, writes: 0 });

  await recall(chat.messages[0].id);
  await expectTotal(unread + 1);
  await recall(mention.id);
  await expectTotal(0);
});
