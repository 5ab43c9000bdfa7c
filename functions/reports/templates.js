import { isDeepStrictEqual } from 'node:util';
import { dateAt, instantOf } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { fallsOn, hourBefore, nextStrike } from '@muster/domain/repeat';
import { periodStartOf, REPORT_TYPES } from '@muster/domain/reports/periods';
import { saveTemplateSchema } from '@muster/domain/reports/schemas';
import { formOf, templateFor } from '@muster/domain/reports/templates';
import { msg, t } from '@muster/domain/words';
import { checkAudience, fetchAudienceIds } from '../directory/audiences.js';
import { fetchActiveMembers } from '../directory/members.js';
import { orgAction } from '../directory/orgAction.js';
import { placementsOf } from '../directory/placements.js';
import { fetchByZone } from '../directory/zones.js';
import { notifyNow } from '../notifications/notifyNow.js';
import {
  companyRef,
  fetchRow,
  fetchRows,
  fetchRowsById,
  inBatch,
  stored,
} from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { fetchOwingIds, writingPath } from './missing.js';

const templatesOf = (company) => company.collection('reportTemplates');

const planReminder = (writer, company, templateId, dueAt) =>
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'remindOfReport',
    key: templateId,
    dueAt,
    data: { templateId },
  });

export const saveTemplate = orgAction(
  saveTemplateSchema,
  async ({ input: { templateId: id, ...fields }, company, transaction, log }) => {
    const all = await fetchRows(templatesOf(company), transaction);
    const before = all.find((template) => template.id === id);
    if (!before && all.length >= LIMITS.companyForms)
      throw new Refusal(t('A company can have {most} templates.', { most: LIMITS.companyForms }));
    await checkAudience(company, fields.audience, { transaction });
    await fetchActiveMembers(company, fields.readerIds, { field: 'readerIds', transaction });
    const { currency } = await fetchRow(company, transaction);

    const type =
      Object.keys(REPORT_TYPES).find((key) => REPORT_TYPES[key].every === fields.repeat.every) ??
      'daily';
    const template = {
      version: 0,
      createdAt: Date.now(),
      ...before,
      ...fields,
      id,
      type,
      currency,
    };
    if (!isDeepStrictEqual(formOf(template), formOf(before ?? {}))) template.version += 1;
    const ref = templatesOf(company).doc(id);
    transaction.set(ref, stored(template));
    transaction.set(ref.collection('versions').doc(String(template.version)), formOf(template));
    transaction.update(company, { hasReportTemplates: true });
    planReminder(transaction, company, id, Date.now());
    log(msg('Saved the report template {name}', { name: template.name }));
  },
);

/** In the hour before a template's deadline, tells those who still owe its report. */
export async function remindOfReport({ companyId, templateId, now }) {
  const company = companyRef(companyId);
  const [all, settings] = await Promise.all([fetchRows(templatesOf(company)), fetchRow(company)]);
  const template = all.find(({ id }) => id === templateId);
  if (!template?.isOn || !template.dueTime) return;

  const { type, repeat, dueTime, name } = template;
  const placements = await fetchRowsById(
    placementsOf(company),
    await fetchAudienceIds(company, template.audience),
  );
  const ownIds = placements
    .filter(({ keys }) => templateFor(type, keys, all) === template)
    .map(({ id }) => id);
  const zones = await fetchByZone(company, settings, ownIds);
  for (const [timeZone, members] of zones) {
    const date = dateAt(now, timeZone);
    const [from, until] = [hourBefore(dueTime), dueTime].map((clock) =>
      instantOf(date, clock, timeZone),
    );
    const due = members.filter((member) => fallsOn(date, repeat, workplaceOf(member, settings)));
    const period = { type, periodStart: periodStartOf(type, date) };
    const memberIds =
      from <= now && now <= until ? await fetchOwingIds(company, due, period, now) : [];
    if (memberIds.length === 0) continue;
    await notifyNow({
      companyId,
      key: `report-due-${templateId}-${date}-${timeZone}`,
      memberIds,
      kind: 'reports',
      title: msg('Your report is due within the hour'),
      body: name,
      path: writingPath(period),
    });
  }
  const nextAt = nextStrike(now, [hourBefore(dueTime)], [...zones.keys()]);
  await inBatch((batch) => planReminder(batch, company, templateId, nextAt));
}
