import { newMember } from '@muster/domain/directory/records';
import { BALANCE_LAYOUT, readBalances } from '@muster/domain/requests/balanceSheet';
import { leaveTypeNamed } from '@muster/domain/requests/leaveTypes';
import { recogniseColumns } from '@muster/domain/sheets/columns';

/** Reads Eve's row, whose other cells are given by their headers. */
function read(byHeader) {
  const cells = { Name: 'Eve', ...byHeader };
  const headers = Object.keys(cells);
  const fields = recogniseColumns(BALANCE_LAYOUT, headers);
  const sheet = {
    columns: headers.map((header, column) => ({ header, field: fields[column] })),
    rows: [{ row: 2, cell: (field) => cells[headers[fields.indexOf(field)]] ?? '' }],
  };
  return readBalances(
    sheet,
    [newMember({ id: 'eve', name: 'Eve' })],
    [leaveTypeNamed('annual', {})],
  );
}

test.each([
  [{ 'Opening balance': '25' }, 25],
  [{ 'Opening balance': '25', Taken: '5', Remaining: '20' }, 20],
  [{ 'Opening balance': '25', 'Closing balance': '20' }, 20],
  [{ 'Days available': '25', Used: '5', Balance: '20' }, 20],
  [{ Balance: '(1.5)' }, -1.5],
  [{ Balance: '1,5-' }, -1.5],
])('%j is %d days left', (cells, days) => {
  expect(read(cells).records).toMatchObject([{ days }]);
});

test('hours are not taken for days', () => {
  expect(read({ 'PTO balance (hours)': '80' })).toMatchObject({
    records: [],
    problems: [{ message: '“PTO balance (hours)” is in hours, and balances are in days.' }],
  });
});
