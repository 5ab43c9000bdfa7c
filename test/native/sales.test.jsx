import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { locationPermission } from '../../src/services/attendance/location';
import { COMPANY, fill, findText, launchAsAnn, press } from './support/app';
import { backend } from './support/backend';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'DE', decimalSeparator: ',' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

const expectStored = (collection, fields) =>
  waitFor(() => expect(backend.list(`${COMPANY}/${collection}`)).toMatchObject([fields]));

const addCustomer = () =>
  backend.put(`${COMPANY}/customers/one`, {
    ...BLANK_RECORDS.customers,
    ownerId: 'ann',
    name: 'Walter Ames',
    address: '61 Wharf Road, Albany',
  });

test('a lead is added, called and moved on', async () => {
  launchAsAnn({ path: 'leads' });
  await press('New lead');
  await fill('Name', 'Nadia Frost');
  await fill('Phone', '201 555 0199 x45');
  await press('Save lead');
  await press('Call');
  await press('Contacted', 'radio');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12015550199,45');
  await expectStored('leads', { stage: 'contacted', revision: 2 });
});

test('an order is typed on an English phone in Germany, and won', async () => {
  addCustomer();
  launchAsAnn({ path: 'sales' });
  await press('New order');
  await press(/^Customer/);
  await press(/Walter Ames/);
  await fill('Amount', '1200,50');
  await press('Save order');
  await press('Mark as won');
  await expectStored('orders', { customerId: 'one', amount: 1200.5, status: 'won' });

  await press(/Walter Ames/);
  expect(await findText('Orders')).toBeOnTheScreen();
});

test('a customer’s whole address leads to the map, and a visit is saved where the phone gives no position', async () => {
  addCustomer();
  jest.spyOn(locationPermission, 'request').mockResolvedValue({ status: 'denied' });
  backend.functions['sales.addActivity'] = jest.fn();
  launchAsAnn({ path: 'customers/one' });
  await press(/Wharf Road/, 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('Road%2C%20Albany'));

  await press('Arrive');
  await findText('No position was recorded');
  await fill('Note', 'In the cellar');
  await press('Leave and save');
  await waitFor(() =>
    expect(backend.functions['sales.addActivity']).toHaveBeenCalledWith(
      expect.objectContaining({
        kind: 'visit',
        recordId: 'one',
        text: 'In the cellar',
        arrival: null,
      }),
    ),
  );
});
