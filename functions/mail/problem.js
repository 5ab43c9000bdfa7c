import { MAIL_PROBLEMS } from '@muster/domain/mail/problems';
import { Refusal } from '@muster/domain/refusal';

/** It keeps nothing of the error behind it, which can quote the login. */
export class MailProblem extends Refusal {
  constructor(problem) {
    const { message, field } = MAIL_PROBLEMS[problem];
    super(message, { field });
    this.problem = problem;
  }
}

const HOSTS_WITHOUT_PASSWORDS = /(^|\.)(office365|outlook|hotmail)\.com$/;
const PASSWORDS_DISABLED = /login is disabled|basic ?auth/i;
const PASSING_REFUSALS = ['UNAVAILABLE', 'LIMIT', 'INUSE', 'SERVERBUG'];

/** Names the cause of a failure to read a mailbox, as a key of MAIL_PROBLEMS. */
export function diagnose(error, host) {
  if (error instanceof MailProblem) return error.problem;
  if (error.authenticationFailed && !PASSING_REFUSALS.includes(error.serverResponseCode)) {
    const isDisabled = PASSWORDS_DISABLED.test(`${error.message} ${error.responseText}`);
    return isDisabled || HOSTS_WITHOUT_PASSWORDS.test(host) ? 'noPasswords' : 'password';
  }
  if (/CERT|UNABLE_TO_VERIFY|INVALID_CA/.test(error.code)) return 'certificate';
  return error.tlsFailed || /^ERR_SSL/.test(error.code) ? 'noTls' : 'unreachable';
}
