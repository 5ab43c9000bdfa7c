import { MINUTE } from '@muster/domain/time';
import { call } from '../backend/requests';

const LONG = { timeLimit: 5 * MINUTE };

export const fetchTimesheet = (date) => call('payroll.timesheet', { date }, LONG);

export const signOff = (date, digests) => call('payroll.signOff', { date, digests });

export const askToMend = (date) => call('payroll.askToMend', { date }, LONG);

export const closePeriod = (date) => call('payroll.close', { date }, LONG);

export const reopenPeriod = (date, reason) => call('payroll.reopen', { date, reason });

export const savePayCycle = (input) => call('payroll.savePayCycle', input);
