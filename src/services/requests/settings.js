import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';

export const watchRequestForms = ({ companyId }, listener) =>
  watchQuery({ path: companyPath(companyId, 'requestForms') }, listener);

export const saveRequestForm = (input) => call('requests.saveForm', input);

export const switchRequestForm = (formId, isOn) => call('requests.switchForm', { formId, isOn });

export const saveRoute = (input) => call('requests.saveRoute', input);

export const saveExpenseRules = (input) => call('requests.saveExpenseRules', input);

export const saveLeaveType = (input) => call('requests.saveLeaveType', input);
