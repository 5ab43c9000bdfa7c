import { listCountries } from '../admin/regions.js';
import { areaCallable, callable } from '../platform/callable.js';
import * as contacts from './contacts.js';
import * as invitations from './invitations.js';
import * as leaving from './leaving.js';
import { createCompany, joinCompany } from './membership.js';
import * as signIn from './signIn.js';

const secrets = ['CODE_HASH_KEY', 'GATEWAY_SECRET', 'SMTP_PASSWORD'];

export const requestCode = callable('requestCode', signIn.requestCode, { secrets });
export const verifyCode = callable('verifyCode', signIn.verifyCode, { secrets });
export const auth = areaCallable(
  { createCompany, joinCompany, listCountries, ...invitations, ...contacts, ...leaving },
  { secrets },
);
