import { LIMITS } from '@muster/domain/limits';
import { randomUUID } from 'node:crypto';
import { addDays, datesBetween, startOfWeek } from '@muster/domain/calendar';
import { groupBy } from '@muster/domain/groupBy';
import { chunk } from '@muster/domain/lists';
import { editOfDiscard, isNews, publishable } from '@muster/domain/rota/drafts';
import { weekStartOn } from '@muster/domain/rota/rows';
import { publishSchema } from '@muster/domain/rota/schemas';
import { dayWords } from '@muster/domain/rota/slots';
import { msg } from '@muster/domain/words';
import { weekIdOf } from '../attendance/schedules.js';
import { notify } from '../notifications/notify.js';
import { fetchRows, inTransaction } from '../platform/database.js';
import { fetchPlanned, rotaAction } from './planners.js';
import { fetchRotaRows, writeDraft, writeRota } from './rows.js';

const ROWS_PER_COMMIT = 100;
const MOST_DAYS_TOLD = 7;

/** A week that is new to a person lists their shifts. A change also lists the days that became free. */
function noticeOf({ row, days }) {
  const news = Object.keys(days)
    .filter((date) => isNews(date, days[date], row))
    .sort();
  if (news.length === 0) return null;
  const telling = news.filter((date) => days[date].length > 0 || date in row.rota);
  const lines = (telling.length > 0 ? telling : news).map((date) => dayWords(date, days[date]));
  return {
    title: news.some((date) => date in row.rota)
      ? msg('Your shifts have changed')
      : msg('Your shifts are published'),
    body:
      lines.length > MOST_DAYS_TOLD ? [...lines.slice(0, MOST_DAYS_TOLD), msg('and more')] : lines,
  };
}

/** People with the same changes share one broadcast. */
function tellEach(transaction, { company, caller }, changes) {
  const told = changes
    .filter(({ row }) => !row.member.isOpenRow && row.member.id !== caller.id)
    .map((change) => ({ memberId: change.row.member.id, notice: noticeOf(change) }))
    .filter(({ notice }) => notice);
  for (const alike of groupBy(told, ({ notice }) => JSON.stringify(notice)).values()) {
    notify(transaction, {
      companyId: company.id,
      key: `rota-${randomUUID()}`,
      memberIds: alike.map(({ memberId }) => memberId),
      kind: 'shifts',
      path: '/shifts',
      link: { kind: 'shifts', subjectId: null, headline: alike[0].notice.title },
      ...alike[0].notice,
    });
  }
}

/** A stored week goes once it is empty. Where weeks start on another day than Monday, part may stay. */
function dropDraft(transaction, company, row, dates) {
  const dropped = editOfDiscard(dates, row);
  for (const [week, own] of groupBy(Object.keys(row.draft), (date) => startOfWeek(date))) {
    const gone = own.filter((date) => date in dropped);
    if (gone.length < own.length) writeDraft(transaction, company, row, editOfDiscard(gone, row));
    else transaction.delete(company.collection('rotaDrafts').doc(weekIdOf(row.member.id, week)));
  }
}

async function fetchLastDraftedDate(company, from) {
  const drafts = company
    .collection('rotaDrafts')
    .where('week', '<', addDays(from, LIMITS.rotaDaysAhead));
  const [last] = await fetchRows(drafts.orderBy('week', 'desc').limit(1));
  return last && addDays(last.week, 6) > from ? addDays(last.week, 6) : from;
}

/** Each person's weeks and notice are one commit, so a call that was cut off finishes when repeated. */
export const publish = rotaAction(publishSchema, async (call) => {
  const { input, company, companyRow } = call;
  const members = await fetchPlanned(call, input.rowIds);
  const startDate = weekStartOn(input.weekStart, companyRow);
  const last = input.withLater ? await fetchLastDraftedDate(company, startDate) : startDate;
  const endDate = addDays(weekStartOn(last, companyRow), 6);
  const dates = datesBetween(startDate, endDate);

  for (const part of chunk(members, ROWS_PER_COMMIT)) {
    await inTransaction(async (transaction) => {
      const rows = await fetchRotaRows(call, part, { startDate, endDate }, transaction);
      const changes = rows
        .map((row) => ({
          row,
          days: Object.assign({}, ...chunk(dates, 7).map((week) => publishable(week, row))),
        }))
        .filter(({ days }) => Object.keys(days).length > 0);
      writeRota(transaction, company, changes);
      tellEach(transaction, call, changes);
      for (const row of rows) dropDraft(transaction, company, row, dates);
    });
  }
});
