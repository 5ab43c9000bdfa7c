import { call } from '../backend/requests';

export const createCompany = (input) => call('auth.createCompany', input);

export const joinCompany = (input) => call('auth.joinCompany', input);

export const fetchInvitations = () => call('auth.listInvitations', {});

export const acceptInvitation = (input) => call('auth.acceptInvitation', input);

export const declineInvitation = (input) => call('auth.declineInvitation', input);

export const addContact = (input) => call('auth.addContact', input);

export const leaveCompany = () => call('auth.leaveCompany', {});

export const deleteAccount = () => call('auth.deleteAccount', {});

export const fetchCountries = () => call('auth.listCountries', {});
