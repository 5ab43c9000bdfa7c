import { expect } from '@playwright/test';
import { button, field } from '../../../dev/drive/app.js';
import { doubleTap, loseAnswerTo } from '../../../dev/drive/mishaps.js';
import { findClash, queuedFor, store } from './model.js';
import { expectForm, goTo, listedRow, openList, openRecord, outboxOf } from './screen.js';

const NO_ANSWER = /could not be reached|did not answer|connection/i;

const alertWith = (page, text) =>
  page.getByRole('alert').filter({ hasText: text }).filter({ hasNotText: 'Reconnecting' });

const kindIn = ({ record: { kind }, isNew }) => (isNew ? kind : { ...kind, ...kind.whenEdited });

/** Checks an open form against its draft, which is now and then discarded. A `form` is this function's result. */
async function takeUpForm({ random }, form) {
  const { device, base, draftKey, close } = form;
  const kind = kindIn(form);
  const { page, drafts } = device;
  const discard = button(page, 'Discard them');
  await expectForm(page, kind, { ...base, ...drafts.get(draftKey)?.changes });
  const isRestored = drafts.has(draftKey) && (kind.announcesDraft ?? !kind.isInline);
  await expect(discard).toHaveCount(Number(isRestored));

  if (isRestored && random.datatype.boolean(0.25)) {
    await discard.click();
    drafts.delete(draftKey);
    await expectForm(page, kind, base);
  }
  const draft = drafts.get(draftKey) ?? { changes: {}, seen: {} };
  if (!close) drafts.set(draftKey, draft);
  return { ...form, draft };
}

export async function openNewForm(walk, device, record) {
  const { kind, token, index } = record;
  const place = { ...walk.place, index };
  if (kind.form) await goTo(device.page, kind.form(place));
  else await openList(device.page, kind, place);
  for (const label of [kind.add ?? []].flat()) await button(device.page, label).click();
  if (kind.hasOneForm && !kind.form) await kind.edit(device.page, null, token);

  const draftKey = kind.hasOneForm ? token : (kind.sharesFormWith ?? kind.name);
  return takeUpForm(walk, {
    device,
    record,
    base: {},
    draftKey,
    close: kind.closeNew,
    isNew: true,
  });
}

export async function openEditForm(walk, device, record) {
  const { kind, token } = record;
  const base = await openRecord(device, record, walk.place);
  if (!base || (kind.editsOnlyStored && queuedFor(device, record).length > 0)) return null;
  await kind.edit(device.page, listedRow(device.page, record), token);
  return takeUpForm(walk, { device, record, base, draftKey: token, close: kind.closeEdit });
}

/** Types into all the fields of a new record, and into one of a stored one. Each text is unique. */
export async function type(walk, { device, record, base, draft, isNew }) {
  const { token } = record;
  const kind = kindIn({ record, isNew });
  const names = Object.keys(kind.fields);
  for (const name of isNew ? names : [walk.random.helpers.arrayElement(names)]) {
    draft.changes[name] = `${token}${name}${(walk.texts += 1)}`;
    draft.seen[name] ??= base[name] ?? '';
    await field(device.page, kind.fields[name]).fill(draft.changes[name]);
  }
}

export const leave = ({ device: { page }, close }) =>
  close
    ? button(page.getByRole('dialog').or(page.getByRole('main')), close)
        .last()
        .click()
    : goTo(page, '/work');

/** Resolves to 'sent' or, if the form had to be left with no answer, to 'lost' or 'unsent'. */
export async function submit({ random, place }, form) {
  const { device, record, base, draft, draftKey, isNew } = form;
  const { page } = device;
  const { index } = record;
  const kind = kindIn(form);
  const control = button(page, kind.submit);
  if (isNew) await kind.prepare?.(page, { ...place, index });

  for (let name; !isNew && (name = findClash(base, draft)); draft.seen[name] = base[name]) {
    await control.click();
    await expect(alertWith(page, `changed elsewhere to “${base[name]}”`)).toBeVisible();
  }

  const write = { record, changes: draft.changes, seen: isNew ? {} : draft.seen };
  const isAnswerLost = device.isOnline && random.datatype.boolean(0.3);
  if (isAnswerLost) await loseAnswerTo(page, Object.values(draft.changes)[0]);
  if (!kind.isDirect) device.queue.push(write);
  else if (device.isOnline) store(write);

  if (kind.isDirect && (isAnswerLost || !device.isOnline)) {
    await control.click();
    await expect(alertWith(page, NO_ANSWER).last()).toBeVisible();
    await expect(control).toBeEnabled();
    if (!device.isOnline || (isNew && random.datatype.boolean(0.6))) {
      await leave(form);
      return isAnswerLost ? 'lost' : 'unsent';
    }
  }

  if (random.datatype.boolean())
    await doubleTap(control, random.number.int({ min: 150, max: 300 }));
  else await control.click();
  if (isNew && kind.closeAfterNew) await button(page, kind.closeAfterNew).click();
  if (kind.isInline && (isNew || !kind.form))
    await expectForm(page, kind, (!isNew && device.drafts.get(kind.name)?.changes) || {});
  else await expect(control).toHaveCount(0);
  // The panel of a thread or a group stays open.
  const inPanel = page.getByRole('log').or(page.getByText('Group info', { exact: true }));
  const sheet = page.getByRole('dialog').filter({ hasNot: inPanel });
  await expect(page.getByRole('timer').or(sheet)).toHaveCount(0);
  if (!device.isOnline) await expect.poll(() => outboxOf(page)).toHaveLength(device.queue.length);
  device.drafts.delete(draftKey);
  return 'sent';
}
