import { addChat } from '../../dev/data/chat.js';
import { addCompany } from '../../dev/data/company.js';
import { newPhone } from './server.js';

/** Ann, an admin, has written in a group with Ben and Cat, who have phones, and Dan, who has none. Eve manages Cat. */
export async function addShift(message = () => ({})) {
  const company = await addCompany({
    ann: { role: 'admin' },
    ben: { phone: newPhone() },
    cat: { phone: newPhone(), manager: 'eve' },
    dan: {},
    eve: { role: 'manager', phone: newPhone() },
  });
  const { ann, ben, cat, dan } = company.people;
  const chat = await addChat(company, {
    name: 'Shift',
    members: [ann, ben, cat, dan],
    messages: [{ from: ann, body: 'Dock 2 is closed', ...message(company.people) }],
  });
  return { company, chat, ...company.people };
}
