import { linkMailboxOf } from '../../../functions/mail/accounts.js';
import { demoMailboxLogin } from '../../fakes/demoMailbox.js';

export default function seedMail(company) {
  const login = demoMailboxLogin(JSON.parse(process.env.MUSTER_PORTS));
  return linkMailboxOf(company.ref, company.people.dana, login);
}
