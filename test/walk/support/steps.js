import { expect } from '@playwright/test';
import { button, tab } from '../../../dev/drive/app.js';
import { leave, openEditForm, openNewForm, submit, type } from './forms.js';
import { flush, mayKnow, newRecord } from './model.js';
import { goTo, openRecord, outboxOf } from './screen.js';

// So that each list fits on the screen, and the same records are met again and again.
const MOST_OF_A_KIND = 3;

async function expectUnsentList({ page }, count) {
  await goTo(page, '/unsent');
  await expect(
    page.getByText(count > 0 ? 'Only this device' : 'Everything has been sent'),
  ).toBeVisible();
  return page.getByRole('article').first();
}

/** Waits for an online device to send all it has. Each refusal must be shown, and is resent or deleted. */
async function settle({ random }, device) {
  const { page, queue, failed } = device;
  while (device.isOnline) {
    flush(device);
    await expect
      .poll(() => outboxOf(page), { intervals: [50] })
      .toEqual(failed.map(() => 'failed'));
    if (failed.length === 0) return;

    const item = await expectUnsentList(device, failed.length);
    const write = failed.shift();
    await expect(item).toContainText(Object.values(write.changes)[0]);
    await expect(item).toContainText('changed elsewhere');
    if (random.datatype.boolean()) {
      queue.push(write);
      await button(item, 'Resend').click();
    } else {
      await button(item, 'Delete').click();
      await button(page.getByRole('dialog'), 'Delete').click();
    }
  }
}

export async function setOnline(walk, device, isOnline) {
  device.isOnline = isOnline;
  await device.page.context().setOffline(!isOnline);
  await settle(walk, device);
}

const ownRecords = ({ records }, { person }, kind) =>
  records.filter((record) => record.kind === kind && record.owner === person);

function nextRecord(walk, device, kind) {
  const { length } = ownRecords(walk, device, kind);
  const mayCreate = (kind.by ?? [device.person]).includes(device.person);
  return mayCreate && length < MOST_OF_A_KIND && newRecord(kind, device.person, length);
}

function someRecord({ random }, device, records) {
  const known = records.filter((record) => mayKnow(device, record));
  // The first is chosen most, so that two devices often change the same one.
  return known.length > 0 && random.helpers.arrayElement([known[0], known[0], ...known]);
}

const editableRecord = (walk, device, kind) =>
  Boolean(kind.edit) && someRecord(walk, device, ownRecords(walk, device, kind));

async function create(walk, device, record) {
  const form = await openNewForm(walk, device, record);
  await type(walk, form);
  const outcome = await submit(walk, form);
  if (outcome === 'unsent') return;

  walk.records.push(record);
  await settle(walk, device);
  await openRecord(device, record, walk.place);
  const another = outcome === 'lost' && nextRecord(walk, device, record.kind);
  if (another) await create(walk, device, another);
}

async function edit(walk, device, record) {
  const form = await openEditForm(walk, device, record);
  if (!form) return;
  await type(walk, form);
  await submit(walk, form);
  await settle(walk, device);
  await openRecord(device, record, walk.place);
}

const abandon = (openForm) => async (walk, device, record) => {
  const form = await openForm(walk, device, record);
  if (!form) return;
  await type(walk, form);
  await leave(form);
};

/** The person's other device changes the record while this one holds a draft of it. */
async function editOnBoth(walk, device, record) {
  const other = walk.devices.find((each) => each !== device && each.person === device.person);
  await abandon(openEditForm)(walk, device, record);
  if (other && mayKnow(other, record)) await edit(walk, other, record);
  await edit(walk, device, record);
}

async function restart(walk, { page }) {
  await page.goto('/work');
  await expect(tab(page, 'Work')).toBeVisible();
}

async function countUnsent(walk, device) {
  const { length } = device.queue;
  await goTo(device.page, '/work');
  const need = device.page.getByText(/^\d+ items? not sent$/);
  await expect(need).toHaveText(length > 0 ? [new RegExp(`^${length} `)] : []);
  await expectUnsentList(device, length);
}

const always = () => true;

/** `target(walk, device, kind)` gives what `run` works on, or false if the step cannot be taken now. */
export const STEPS = {
  create: { weight: 5, target: nextRecord, run: create },
  edit: { weight: 5, target: editableRecord, run: edit },
  'edit on both devices': { weight: 1, target: editableRecord, run: editOnBoth },
  'abandon a new one': { weight: 1, target: nextRecord, run: abandon(openNewForm) },
  'abandon an edit': { weight: 2, target: editableRecord, run: abandon(openEditForm) },
  open: {
    weight: 3,
    target: (walk, device, kind) =>
      someRecord(
        walk,
        device,
        kind.isShared
          ? walk.records.filter((record) => record.kind === kind)
          : ownRecords(walk, device, kind),
      ),
    run: (walk, device, record) => openRecord(device, record, walk.place),
  },
  'switch the network': {
    weight: 3,
    target: always,
    run: (walk, device) => setOnline(walk, device, !device.isOnline),
  },
  restart: { weight: 1, target: always, run: restart },
  'count what is unsent': { weight: 1, target: always, run: countUnsent },
};
