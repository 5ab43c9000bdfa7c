import { fold } from '../text.js';

const LEFT =
  /^(no?|false|0|i|t)$|\b(in|de|un|ex|no[nt]?|nicht|no longer)[ -]?(a[ck]?ti[fv]|empl)|\b(ended|end of|expired|completed|failed|quit|laid.?off|fired|redundant)\b|terminat|left|leaver|former|resigned|retired|dismissed|deceased|separated|exited|offboarded|archived|disabled|suspended|^(de )?baja$|desligad|ausgetreten|ausgeschieden|sorti|(^|已)离职/;
const CURRENT =
  /^(y|yes|true|1|a|l|si|ja|oui)$|\ba[ck]?ti[fv]|current|employe[de]|leave\b|probation|notice|onboarding|hired|(full|part).?time|permanent|temporary|seasonal|casual|contract|intern|alta|baja (medica|por)|在职|试用|正式/;
const PASSED_PROBATION = /(probation|onboarding) (ended|completed)/;

export const saysLeft = (status) => LEFT.test(fold(status).replace(PASSED_PROBATION, ''));

export const isStatus = (text) => saysLeft(text) || CURRENT.test(fold(text));
