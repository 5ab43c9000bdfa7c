import { expect, test } from '@playwright/test';
import { urgentInput } from '../../dev/data/alerts.js';
import { uniqueSuffix } from '../../dev/data/company.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { sendUrgent } from '../../functions/alerts/sendUrgent.js';
import { issueCode, redeemCode } from '../../functions/auth/codes.js';
import { lookUpInviteCode } from '../../functions/directory/inviteCodes.js';
import { requestCode } from '../../functions/auth/signIn.js';
import { addShift } from '../support/alerts.js';
import { newEmail } from '../support/organisation.js';
import { newPhone } from '../support/server.js';

const RACERS = 3;

const errorOf = (attempt) =>
  attempt().then(
    () => '',
    ({ message }) => message,
  );

const askForSms = (contact, address) => requestCode.run({ input: { contact }, address });

test('of concurrent tries at the last of a limit, exactly one passes', async () => {
  const contact = { kind: 'email', value: newEmail() };
  const [phone, network, uid] = [newPhone(), uniqueSuffix(), uniqueSuffix()];
  await issueCode(contact);

  const limits = [
    ['no longer valid', 5, () => redeemCode(contact, 'wrong')],
    [
      'Too many wrong invite codes',
      10,
      () => lookUpInviteCode({ code: 'ZZZZZZZZ', uid, address: uniqueSuffix() }, Boolean),
    ],
    ['Too many codes were asked for', 8, () => askForSms(phone, uniqueSuffix())],
    ['from this network', 20, () => askForSms(newPhone(), network)],
  ];
  for (const [, most, attempt] of limits) {
    for (let used = 1; used < most; used += 1) await errorOf(attempt);
  }
  await Promise.all(
    limits.map(async ([refusal, , attempt]) => {
      const errors = await Promise.all(Array(RACERS).fill(attempt).map(errorOf));
      expect(
        errors.filter((error) => error.includes(refusal)),
        errors.join('\n'),
      ).toHaveLength(RACERS - 1);
    }),
  );
  expect(await deliveriesTo(phone)).toHaveLength(8);
});

test('concurrent alerts never overspend the allowance', async () => {
  const { company, chat, ann, ben, cat } = await addShift();
  await company.ref.collection('allowances').doc('alerts').set({ monthly: 1 });
  await Promise.all(
    [ben, cat, ben, cat].map((to) =>
      sendUrgent.run({ company: company.ref, caller: ann, input: urgentInput(chat, [to]) }),
    ),
  );
  expect([...(await deliveriesTo(ben.phone)), ...(await deliveriesTo(cat.phone))]).toHaveLength(1);
});
