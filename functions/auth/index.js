import { CONTACT_KINDS } from '@muster/domain/directory/contact';
import { listCountries } from '../directory/regions.js';
import { declareArea } from '../platform/areas.js';
import { areaCallable, callable } from '../platform/callable.js';
import * as contacts from './contacts.js';
import { deviceActions } from './devices.js';
import * as invitations from './invitations.js';
import * as joining from './joining.js';
import * as leaving from './leaving.js';
import { createCompany } from './membership.js';
import { stopInvitations } from './optOuts.js';
import { sendInvitations } from './sendInvitations.js';
import * as signIn from './signIn.js';
import { tellOfNewContact } from './tellOfNewContact.js';

const secrets = ['CODE_HASH_KEY', 'GATEWAY_SECRET', 'SMTP_PASSWORD'];

export const requestCode = callable('requestCode', signIn.requestCode, { secrets });
export const verifyCode = callable('verifyCode', signIn.verifyCode, { secrets });
export const auth = areaCallable(
  {
    createCompany,
    listCountries,
    sendInvitations,
    stopInvitations,
    ...invitations,
    ...joining,
    ...contacts,
    ...deviceActions,
    ...leaving,
  },
  { secrets, timeoutSeconds: 180 },
);

declareArea({
  async onMemberChange(company, member, { hasChanged }) {
    for (const kind of CONTACT_KINDS.filter(hasChanged))
      await tellOfNewContact(company, member, kind);
  },
});
