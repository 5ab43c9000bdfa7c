import { MINUTE } from '@muster/domain/time';
import { newInviteCode } from '../auth/account';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';

export const replaceCompanyCode = () => call('admin.replaceCompanyCode', { code: newInviteCode() });

export const updateCompany = (input) => call('admin.updateCompany', input);

export const saveDepartment = (input) => call('admin.saveDepartment', input);

export const placeDepartment = (input) => call('admin.placeDepartment', input);

export const deleteDepartment = (input) => call('admin.deleteDepartment', input);

export const addMember = (input) => call('admin.addMember', input);

export const updateMember = (input) => call('admin.updateMember', input);

export const moveMembers = (input) => call('admin.moveMembers', input);

export const previewHandover = (input) => call('admin.previewHandover', input);

export const removeMember = (input) => call('admin.removeMember', input, { timeLimit: 9 * MINUTE });

export const watchAuditLog = ({ companyId }, listener) =>
  watchQuery({ path: companyPath(companyId, 'auditLog'), orderBy: [['at', 'desc']] }, listener);

export const setAppAudience = (input) => call('admin.setAppAudience', input);

export const keepApps = () => call('admin.keepApps', {});

/** One managed chat for each key. */
export const startChatsFor = (audience) => call('chat.startManagedChats', { audience });

export const finishSetUp = () => call('admin.finishSetUp', {});
