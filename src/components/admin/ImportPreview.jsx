import { mdiCheck } from '@mdi/js';
import { STAFF_FIELDS } from '@muster/domain/admin/staffFields';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { optionsOf } from '../../utils/options';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';
import Segmented from '../common/Segmented';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import { describeCounts } from './describeCounts';
import { ChangeRow, ProblemRow, QuestionRow, SkippedRow, titleOfRow } from './importRows';

const FIELD_OPTIONS = [{ value: null, label: t('Not imported') }, ...optionsOf(STAFF_FIELDS)];

const NOTHING_TO_SHOW = {
  rows: { title: t('Nothing to change'), message: t('Muster already matches this sheet.') },
  skipped: { title: t('Nothing is skipped') },
};

const membersOffered = ({ choices }) =>
  choices.filter(({ value }) => !['new', 'skip'].includes(value));

/** What a sheet would change and skip or, if it has any, its problems. And its columns, to remap. */
export default function ImportPreview({ staffImport }) {
  const { sheet, preview, failure, isReading, choose, remap, answer, start } = staffImport;
  const { columns, problems, questions, changes, skipped, counts } = preview;
  const [tab, setTab] = useState('rows');
  const [remapping, setRemapping] = useState(null);
  const [asked, setAsked] = useState(null);
  const hasProblems = problems.length > 0;
  const unanswered = questions.filter((question) => !question.answer);
  const likelySame = unanswered.filter((question) => membersOffered(question).length === 1);
  const rows = useMemo(() => {
    const shown = { rows: [...problems, ...questions, ...changes], skipped, columns }[tab];
    return shown.map((row, index) => ({ ...row, index, id: `${tab}${index}` }));
  }, [problems, questions, changes, skipped, columns, tab]);

  const answerAllSame = () =>
    answer(Object.fromEntries(likelySame.map((each) => [each.row, membersOffered(each)[0].value])));

  function renderRow(row) {
    if (tab === 'skipped') return <SkippedRow {...row} />;
    if (!row.choices) return hasProblems ? <ProblemRow {...row} /> : <ChangeRow {...row} />;
    return <QuestionRow question={row} disabled={isReading} onPress={() => setAsked(row)} />;
  }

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
            t(
              '{count, plural, one {# problem} other {# problems}} to fix first. Correct the file and choose it again, or check its columns.',
              { count: problems.length },
            )
          }
        />
        <Banner
          tone="amber"
          message={
            unanswered.length > 0 &&
            t('Say who is meant in {count, plural, one {# row} other {# rows}} first.', {
              count: unanswered.length,
            })
          }
          action={
            likelySame.length > 1 && { label: t('All are the same people'), onPress: answerAllSame }
          }
        />
        <Banner message={failure} />
        <Stack row>
          <Button
            grow
            variant="outlined"
            label={t('Choose file')}
            disabled={isReading}
            onPress={choose}
          />
          <Button
            grow
            label={t('Import')}
            isBusy={isReading}
            disabled={changes.length === 0 || unanswered.length > 0}
            onPress={start}
          />
        </Stack>
      </Card>
      <Segmented
        options={[
          {
            value: 'rows',
            label: hasProblems
              ? t('Problems {count, number}', { count: problems.length })
              : t('Changes {count, number}', { count: changes.length }),
          },
          { value: 'skipped', label: t('Skipped {count, number}', { count: skipped.length }) },
          { value: 'columns', label: t('Columns') },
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
        renderRow={tab === 'columns' ? renderColumn : renderRow}
        empty={<BlankSlate icon={mdiCheck} tone="green" {...NOTHING_TO_SHOW[tab]} />}
      />
      {asked !== null && (
        <OptionSheet
          title={titleOfRow(asked)}
          options={asked.choices}
          value={asked.answer}
          onPick={(value) => {
            setAsked(null);
            answer({ [asked.row]: value });
          }}
          onClose={() => setAsked(null)}
        />
      )}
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
