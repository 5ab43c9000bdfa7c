import { hasDuty } from '@muster/domain/duties';
import { answersOfKind, cellOf } from '@muster/domain/forms/kinds';
import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { exportFormSchema } from '@muster/domain/requests/schemas';
import { spanOfMonth } from '@muster/domain/spans';
import { inEnglish, t } from '@muster/domain/words';
import { fetchRequestsDuring } from '../attendance/requestsDuring.js';
import { action } from '../platform/callable.js';
import { fetchRow } from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';
import { deciderIdOf, fetchParties } from './exportRows.js';
import { formsOf } from './forms.js';
import { requestsOf } from './records.js';

const COLUMNS = ['Name', 'Email', 'Staff number', 'Sent', 'Status', 'Approver', 'Currency'];

const FIELDS_READ = [
  ...['formId', 'questions', 'answers'].map((name) => `fields.${name}`),
  ...['duty', 'currency', 'status', 'steps', 'approverId'],
];

/** A month's answers to one form, with a column for each question that any of them was asked. */
export const exportForm = action(
  { who: 'finance', schema: exportFormSchema },
  async ({ input, caller, company }) => {
    const { formId, month, format } = input;
    const [form, all] = await Promise.all([
      fetchRow(formsOf(company).doc(formId)),
      fetchRequestsDuring(requestsOf(company), spanOfMonth(month), FIELDS_READ),
    ]);
    if (!form) throw new Refusal(t('This form is no longer in use.'));

    const requests = all.filter(
      ({ fields, duty }) => fields.formId === formId && hasDuty(caller, duty),
    );
    const asked = requests.flatMap(({ fields }) => fields.questions);
    const questions = [...indexById([...form.questions, ...asked, ...form.questions]).values()];
    const namedIds = requests.flatMap(({ fields }) =>
      answersOfKind('person', fields.questions, fields.answers),
    );
    const members = await fetchParties(company, requests, namedIds);

    const rows = requests.map((request) => {
      const { fields, status, currency } = request;
      const { name, email, staffNumber } = members.get(request.memberId);
      const approver = members.get(deciderIdOf(request)).name;
      const own = indexById(fields.questions);
      const cells = questions.map(({ id }) =>
        own.has(id) ? cellOf(own.get(id), fields.answers, members) : null,
      );
      return [name, email, staffNumber, fields.date, status, approver, currency, ...cells];
    });
    return tableFile({
      name: `${inEnglish(form.name)} ${month.slice(0, 7)}`,
      format,
      columns: [...COLUMNS, ...questions.map(({ label }) => inEnglish(label))],
      rows: byName(rows),
    });
  },
);
