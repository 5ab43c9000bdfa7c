// `requestForms/{id}` is a company's own form as it is today, with each of its `versions` below it.
import { isDeepStrictEqual } from 'node:util';
import { workplaceAt } from '@muster/domain/attendance/pastWorkplaces';
import { dateAt } from '@muster/domain/calendar';
import { answersOfKind } from '@muster/domain/forms/kinds';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { withReadyForms } from '@muster/domain/requests/readyForms';
import { answersSchemaOf } from '@muster/domain/requests/schemas';
import { saveFormSchema, switchFormSchema } from '@muster/domain/requests/settingSchemas';
import { clientIdField, validate } from '@muster/domain/schema';
import { msg, t } from '@muster/domain/words';
import { fetchActiveMembers } from '../directory/members.js';
import { orgAction } from '../directory/orgAction.js';
import { fetchRow, fetchRows } from '../platform/database.js';

export const formsOf = (company) => company.collection('requestForms');

const versionRef = (company, formId, version) =>
  formsOf(company).doc(formId).collection('versions').doc(String(version));

/** A request with the version of the form that it was filled in, which its answers are checked against. */
export async function withForm(company, member, details, settings) {
  const { formId, version, answers: typed } = details.fields;
  const [form, asked] = await Promise.all(
    [formsOf(company).doc(formId), versionRef(company, formId, version)].map((ref) =>
      fetchRow(ref),
    ),
  );
  if (!asked || !form.isOn) throw new Refusal(t('This form is no longer in use.'));

  const { name, questions } = asked;
  const { currency = settings.currency } = details;
  const { answers } = validate(answersSchemaOf(questions), { currency, answers: typed });
  await fetchActiveMembers(company, answersOfKind('person', questions, answers));
  const date = dateAt(Date.now(), workplaceAt(Date.now(), member, settings).timeZone);
  return { ...details, fields: { formId, version, name, questions, answers, date } };
}

/** Stores a form with `changes`, as a new version if its words differ. Resolves to it, if anything changed. */
async function changeForm({ company, transaction }, formId, changes) {
  const forms = await fetchRows(formsOf(company), transaction);
  const before = withReadyForms(forms).find(({ id }) => id === formId);
  if (!before) validate(clientIdField, formId);
  // A form is on from when it is first saved.
  const { name, questions, isOn } = {
    ...before,
    isOn: !before?.version || before.isOn,
    ...changes,
  };
  if (!name) throw new Refusal(t('This form is no longer in use.'));
  if (!before?.version && forms.length >= LIMITS.companyForms)
    throw new Refusal(t('A company can have {most} forms.', { most: LIMITS.companyForms }));

  const isReworded =
    !before?.version || !isDeepStrictEqual([name, questions], [before.name, before.questions]);
  if (!isReworded && isOn === before.isOn) return null;
  const version = (before?.version ?? 0) + Number(isReworded);
  transaction.set(formsOf(company).doc(formId), { name, questions, version, isOn });
  transaction.set(versionRef(company, formId, version), { name, questions });
  // It stays, so that what was sent can still be found.
  if (isOn) transaction.update(company, { hasRequestForms: true });
  return { name };
}

export const saveForm = orgAction(
  saveFormSchema,
  async ({ input: { formId, ...changes }, ...call }) => {
    const saved = await changeForm(call, formId, changes);
    if (saved) call.log(msg('Saved the form {name}', saved));
  },
);

export const switchForm = orgAction(
  switchFormSchema,
  async ({ input: { formId, isOn }, ...call }) => {
    const saved = await changeForm(call, formId, { isOn });
    if (!saved) return;
    call.log(
      isOn ? msg('Switched on the form {name}', saved) : msg('Switched off the form {name}', saved),
    );
  },
);
