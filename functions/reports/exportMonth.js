import { endOfMonth } from '@muster/domain/calendar';
import { answersOfKind, cellOf } from '@muster/domain/forms/kinds';
import { LIMITS } from '@muster/domain/limits';
import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { exportReportsSchema, soundAnswersOf } from '@muster/domain/reports/schemas';
import { t } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchManyRows, fetchRowsById } from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';

const COLUMNS = ['Name', 'Staff number', 'Type', 'Period', 'Template', 'Text'];

/** The reports that the caller has received for a month, with a column for each question of their templates. */
export const exportMonth = action(
  { schema: exportReportsSchema },
  async ({ input: { month, format }, caller, company }) => {
    const received = company
      .collection('reports')
      .where('readerIds', 'array-contains', caller.id)
      .where('periodStart', '>=', month)
      .where('periodStart', '<=', endOfMonth(month))
      .select('authorId', 'type', 'periodStart', 'text', 'form', 'answers');
    const found = await fetchManyRows(received.limit(LIMITS.exportRows + 1));
    if (found.length > LIMITS.exportRows)
      throw new Refusal(
        t('That month has more than {most, number} reports.', { most: LIMITS.exportRows }),
      );

    const reports = found.map((report) => ({
      ...report,
      questions: report.form?.questions ?? [],
      answers: soundAnswersOf(report),
    }));
    const columnOf = ({ form }, question) => ({ ...question, id: `${form.id} ${question.id}` });
    const columns = [
      ...indexById(
        reports.flatMap((report) => report.questions.map((one) => columnOf(report, one))),
      ).values(),
    ];
    const ids = reports.flatMap(({ authorId, questions, answers }) => [
      authorId,
      ...answersOfKind('person', questions, answers),
    ]);
    const members = indexById(
      (await fetchRowsById(company.collection('members'), [...new Set(ids)])).filter(Boolean),
    );

    const rows = reports.map((report) => {
      const { name, staffNumber } = members.get(report.authorId);
      const cells = new Map(
        report.questions.map((one) => [
          columnOf(report, one).id,
          cellOf(one, report.answers, members),
        ]),
      );
      return [
        name,
        staffNumber,
        report.type,
        report.periodStart,
        report.form?.name,
        report.text,
        ...columns.map(({ id }) => cells.get(id)),
      ];
    });
    return tableFile({
      name: `Reports ${month.slice(0, 7)}`,
      format,
      columns: [...COLUMNS, ...columns.map(({ label }) => label)],
      rows: byName(rows),
    });
  },
);
