import { SECOND } from '@muster/domain/time';
import { watchByPolling } from '../backend/poll';
import { call, callAsGuest } from '../backend/requests';
import { appLink } from '../device/links';

const ASK_FOR_OFFERS_EVERY = 10 * SECOND;

export const createCompany = (input) => call('auth.createCompany', input);

export const joinCompany = (input) => call('auth.joinCompany', input);

/** Opens Welcome with the code filled in. */
export const joinCompanyLink = (code) => appLink('welcome', { invite: code });

export const withdrawJoinRequest = () => call('auth.withdrawJoinRequest', {});

/** They lie in other people's companies, where no listener may look. */
export const watchOffers = (listener) =>
  watchByPolling(() => call('auth.listInvitations', {}), ASK_FOR_OFFERS_EVERY, listener);

export const stopInvitations = (input) => callAsGuest('auth.stopInvitations', input);

export const acceptInvitation = (input) => call('auth.acceptInvitation', input);

export const declineInvitation = (input) => call('auth.declineInvitation', input);

export const addContact = (input) => call('auth.addContact', input);

export const leaveCompany = () => call('auth.leaveCompany', {});

export const deleteAccount = () => call('auth.deleteAccount', {});

export const fetchCountries = () => callAsGuest('auth.listCountries', {});
