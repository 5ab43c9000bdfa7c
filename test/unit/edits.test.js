import { editOf, resolveEdit } from '@muster/domain/edits';
import { fieldsOver } from '../../src/services/outbox/records';
import { trackFormEdit } from '../../src/utils/formEdit';

jest.mock('expo-crypto', () => require('node:crypto'));

const ORDER = { title: 'Pallets', amount: '500', status: 'draft' };

test('an edit holds only what changed, and a list keeps what others added or took out', () => {
  const edit = editOf({ title: 'A', ids: ['a', 'b', 'c'] }, { title: 'A', ids: ['b', 'c', 'd'] });
  expect(Object.keys(edit.changes)).toEqual(['ids']);
  expect(resolveEdit({ title: 'B', ids: ['a', 'b', 'e'] }, edit)).toEqual({ ids: ['b', 'd', 'e'] });
});

test('the same change from two devices is no clash, and another is', () => {
  const edit = editOf({ phone: '1' }, { phone: '2' });
  expect(resolveEdit({ phone: '2' }, edit)).toEqual({ phone: '2' });
  expect(() => resolveEdit({ phone: '3' }, edit)).toThrow('changed elsewhere to “3”');
});

test('an edited record is found by the words of both devices', () => {
  const row = { name: 'Zoe', company: '', phone: '', note: '', address: '', revision: 4 };
  const { changes: fields, seen } = editOf(row, { address: 'Quay' });
  const item = { id: 'edit', path: 'companies/a/customers/b', fields, seen, isSearched: true };
  expect(fieldsOver({ ...row, name: 'Yan' }, item)).toEqual({
    address: 'Quay',
    terms: expect.arrayContaining(['yan', 'quay']),
    revision: 5,
    writeIds: ['edit'],
  });
});

test('a draft brings back what was typed, over the record as it is by then', () => {
  const draft = trackFormEdit(ORDER).draftOf({ ...ORDER, amount: '5' });
  const form = trackFormEdit({ ...ORDER, status: 'won' }, draft);
  expect(form).toMatchObject({ isRestored: true, startingValues: { amount: '5', status: 'won' } });
  expect(form.startAfresh()).toEqual({ ...ORDER, status: 'won' });
  expect(trackFormEdit(ORDER).draftOf(ORDER)).toBe(null);
});

test('an open form follows the record, and says once that a typed field has changed too', () => {
  const form = trackFormEdit(ORDER);
  const values = form.follow(
    { ...ORDER, title: 'Crates' },
    { ...ORDER, title: 'Bins', amount: '9' },
  );
  expect(values).toEqual({ ...ORDER, title: 'Crates', amount: '9' });
  expect(() => form.refuseClash(values)).toThrow('changed elsewhere to “Bins”');
  expect(() => form.refuseClash(values)).not.toThrow();
});

test('a request keeps its id across a restart, and other details get another', () => {
  const blank = { name: '' };
  const first = trackFormEdit(blank);
  first.beginAttempt({ name: 'Day' }, () => ({ id: 1 }));
  const second = trackFormEdit(blank, first.draftOf({ name: 'Day' }));
  second.beginAttempt({ name: 'Day' }, () => ({ id: 2 }));
  expect(second.attemptIds()).toEqual({ id: 1 });
  second.beginAttempt({ name: 'Night' }, () => ({ id: 3 }));
  expect(second.attemptIds()).toEqual({ id: 3 });
});
