import { newCompany, newMember } from '@muster/domain/directory/records';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Linking, ScrollView } from 'react-native';
import App from '../../../App';
import { backend } from './backend';

export const COMPANY = 'companies/acme';

const laidOut = new WeakSet();

/** Stores Acme, where Ann manages Ben and Cat, and returns the claims of Ann's token. */
export function addAcme({ role = 'admin', company } = {}) {
  const region = { country: 'US', currency: 'USD', timeZone: 'America/New_York' };
  backend.put(COMPANY, newCompany({ name: 'Acme', createdAt: 0, ...region, ...company }));
  backend.put(
    `${COMPANY}/members/ann`,
    newMember({ name: 'Ann Lee', userId: 'user', email: 'ann@acme.test', role }),
  );
  backend.put(
    `${COMPANY}/members/ben`,
    newMember({ name: 'Ben Ito', managerId: 'ann', phone: '+12015550123' }),
  );
  backend.put(`${COMPANY}/members/cat`, newMember({ name: 'Cat Roy', managerId: 'ann' }));
  backend.put(`${COMPANY}/placements/ann`, { keys: ['everyone', 'member:ann'] });

  backend.functions['announcements.find'] = () => backend.list(`${COMPANY}/announcements`);

  const claims = { companyId: 'acme', memberId: 'ann', role };
  backend.put('accounts/user', { email: 'ann@acme.test', phone: '', claims });
  return { sub: 'user', signIn: 1, ...claims };
}

/** Starts the whole app, at `path` as if by a link. */
export function launch(path = '') {
  Linking.getInitialURL.mockResolvedValue(`muster://${path}`);
  useLinkingURL.mockReturnValue(`muster://${path}`);
  Linking.openURL.mockResolvedValue(true);
  render(<App />);
}

export function launchAsAnn({ path, ...options } = {}) {
  backend.claims = addAcme(options);
  launch(path);
}

function layOut(view, height) {
  if (!view.props.onLayout || laidOut.has(view)) return;
  laidOut.add(view);
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

// Nothing is laid out under Jest, and a list shows no row until it knows their sizes and its own.
function layOutLists() {
  for (const list of screen.UNSAFE_queryAllByType(ScrollView)) {
    layOut(list, 700);
    list.findAllByType('View').forEach((row) => layOut(row, 70));
  }
}

async function find(query) {
  const look = () => {
    layOutLists();
    return query();
  };
  await waitFor(look);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return waitFor(look);
}

export const findText = (text) => find(() => screen.getByText(text));

export const findTextsWith = (part) => find(() => screen.getAllByText(part, { exact: false }));

export const press = async (name, role = 'button') =>
  userEvent.press(await find(() => screen.getByRole(role, { name })));

export async function fill(label, text) {
  const input = await find(() => screen.getByLabelText(label));
  await act(async () => fireEvent.changeText(input, text));
}
