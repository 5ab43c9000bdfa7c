import { formatDateTitle } from '@muster/domain/calendar';
import { reasonSchema } from '@muster/domain/payroll/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { closePeriod, reopenPeriod } from '../../services/payroll/payroll';
import Banner from '../common/Banner';
import ConfirmSheet from '../common/ConfirmSheet';
import ExportButtons from '../common/ExportButtons';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import List from '../common/List';
import PersonRow from '../common/PersonRow';
import ScrollSheet from '../common/ScrollSheet';
import Segmented from '../common/Segmented';
import Sheet from '../common/Sheet';
import { describeTotals, FILTERS } from './lineLook';

const LAYOUTS = [
  { value: 'days', label: t('Day by day') },
  { value: 'people', label: t('Totals') },
];

function ExportSheet({ timesheet, workplaceId, onClose }) {
  const [rows, setRows] = useState('days');
  return (
    <ScrollSheet title={t('verb|Export')} onClose={onClose}>
      <Banner
        tone="amber"
        message={
          timesheet.cycle &&
          !timesheet.closure &&
          t('This period is open, so its figures can still change.')
        }
      />
      <Segmented options={LAYOUTS} value={rows} onChange={setRows} />
      <ExportButtons
        action="payroll.exportPeriod"
        input={{ date: timesheet.startDate, rows, workplaceId }}
      />
    </ScrollSheet>
  );
}

function CloseSheet({ timesheet: { startDate, lines }, onChanged, onClose }) {
  const [unsigned, flagged] = [FILTERS.unsigned, FILTERS.flagged].map(
    ({ holds }) => lines.filter(holds).length,
  );
  const message = [
    t('Its figures then stay as they are. Whatever arrives later is listed for you.'),
    unsigned > 0 &&
      t('{count, plural, one {# person is} other {# people are}} not signed off.', {
        count: unsigned,
      }),
    flagged > 0 &&
      t('{count, plural, one {# person has} other {# people have}} days to check.', {
        count: flagged,
      }),
  ];
  return (
    <ConfirmSheet
      title={t('Close this period?')}
      message={message.filter(Boolean).join('\n')}
      confirmLabel={t('Close period')}
      tone="brand"
      onConfirm={() => closePeriod(startDate).then(onChanged)}
      onClose={onClose}
    />
  );
}

function ReopenSheet({ timesheet, onChanged, onClose }) {
  const form = useSchemaForm({
    schema: reasonSchema,
    defaults: { reason: '' },
    onSubmit: ({ reason }) =>
      reopenPeriod(timesheet.startDate, reason).then(onChanged).then(onClose),
  });
  return (
    <ScrollSheet title={t('Reopen this period?')} onClose={onClose}>
      <Form form={form} submitLabel={t('Reopen period')}>
        <TextField
          form={form}
          name="reason"
          label={t('Reason')}
          hint={t('It goes into the audit log.')}
          multiline
        />
      </Form>
    </ScrollSheet>
  );
}

const describeSide = (side) =>
  [
    describeTotals(side),
    t('{count, plural, one {# punch} other {# punches}}', { count: side.punchCount }),
    side.leave > 0 && t('On leave'),
  ].filter(Boolean);

const renderChange = ({ memberId, date, before, after }) => (
  <PersonRow
    memberId={memberId}
    subtitle={[
      formatDateTitle(date, 'MMMEd'),
      t('Closed with {figures}', { figures: describeSide(before) }),
      t('Now {figures}', { figures: describeSide(after) }),
    ].join('\n')}
    subtitleLines={0}
  />
);

const LateSheet = ({ timesheet, onClose }) => (
  <Sheet tall title={t('Arrived after closing')} onClose={onClose}>
    <List
      rows={timesheet.late}
      keyExtractor={({ memberId, date }) => `${memberId} ${date}`}
      rowHeight={96}
      renderRow={renderChange}
    />
  </Sheet>
);

/** By name. Each takes `{ timesheet, workplaceId, onChanged, onClose }`. */
export const PERIOD_SHEETS = {
  export: ExportSheet,
  close: CloseSheet,
  reopen: ReopenSheet,
  late: LateSheet,
};
