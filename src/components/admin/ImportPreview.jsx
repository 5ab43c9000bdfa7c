import { mdiAlertCircleOutline, mdiCheck } from '@mdi/js';
import { STAFF_FIELDS } from '@muster/domain/admin/staffColumns';
import { formatCount, plural } from '@muster/domain/text';
import { useMemo, useState } from 'react';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';
import Segmented from '../common/Segmented';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import { describeCounts } from './describeCounts';

const FIELD_OPTIONS = [
  { value: null, label: 'Not imported' },
  ...Object.entries(STAFF_FIELDS).map(([value, { label }]) => ({ value, label })),
];

const KINDS = {
  added: { label: 'New', tone: 'green' },
  updated: { label: 'Changed', tone: 'blue' },
  returning: {
    label: 'Left before',
    tone: 'amber',
    note: 'A former member, who could join again. ',
  },
  reissued: {
    label: 'Reinvited',
    tone: 'amber',
    note: 'What was sent so far does not pass to the new contact. ',
  },
};

function renderChange({ name, kind, details }) {
  const { note = '', ...pill } = KINDS[kind];
  return (
    <ListRow
      title={name}
      subtitle={note + details}
      subtitleLines={0}
      trailing={<StatusPill {...pill} />}
    />
  );
}

const renderProblem = ({ row, message }) => (
  <ListRow
    icon={mdiAlertCircleOutline}
    tone="red"
    title={`Row ${row}`}
    subtitle={message}
    subtitleLines={0}
  />
);

/** What a sheet would change or, if it has any, its problems. And its columns, to remap. */
export default function ImportPreview({ staffImport }) {
  const { sheet, preview, failure, isReading, choose, remap, start } = staffImport;
  const { columns, problems, changes, counts } = preview;
  const [tab, setTab] = useState('rows');
  const [remapping, setRemapping] = useState(null);
  const hasProblems = problems.length > 0;
  const [found, renderFound] = hasProblems ? [problems, renderProblem] : [changes, renderChange];
  const shown = tab === 'columns' ? columns : found;
  const rows = useMemo(
    () => shown.map((row, index) => ({ ...row, index, id: `${tab}${index}` })),
    [shown, tab],
  );

  const renderColumn = (column) => (
    <ListRow
      title={column.header}
      subtitle={column.example}
      trailing={
        <StatusPill
          label={FIELD_OPTIONS.find(({ value }) => value === column.field).label}
          tone={column.field ? 'brand' : 'slate'}
        />
      }
      disabled={isReading}
      onPress={() => setRemapping(column)}
    />
  );

  const header = (
    <Stack>
      <Card padded>
        <Stack gap="xs">
          <Text variant="heading">{sheet.fileName}</Text>
          {!hasProblems && <Text color="muted">{describeCounts(counts)}</Text>}
        </Stack>
        <Banner
          message={
            hasProblems &&
            `${plural(problems.length, 'problem')} to fix first. Correct the file and choose it again, or check its columns.`
          }
        />
        <Banner message={failure} />
        <Stack row>
          <Button
            grow
            variant="outlined"
            label="Choose file"
            disabled={isReading}
            onPress={choose}
          />
          <Button
            grow
            label="Import"
            isBusy={isReading}
            disabled={changes.length === 0}
            onPress={start}
          />
        </Stack>
      </Card>
      <Segmented
        options={[
          {
            value: 'rows',
            label: `${hasProblems ? 'Problems' : 'Changes'} ${formatCount(found.length)}`,
          },
          { value: 'columns', label: 'Columns' },
        ]}
        value={tab}
        onChange={setTab}
      />
    </Stack>
  );

  return (
    <>
      <List
        inCard
        rows={rows}
        header={header}
        renderRow={tab === 'columns' ? renderColumn : renderFound}
        empty={
          <EmptyState
            icon={mdiCheck}
            tone="green"
            title="Nothing to change"
            message="Muster already matches this sheet."
          />
        }
      />
      {remapping !== null && (
        <OptionSheet
          title={remapping.header}
          options={FIELD_OPTIONS}
          value={remapping.field}
          onPick={(field) => {
            setRemapping(null);
            remap(remapping.index, field);
          }}
          onClose={() => setRemapping(null)}
        />
      )}
    </>
  );
}
