import { mdiCheck } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { useIsRoomy } from '../../hooks/useIsWide';
import BlankSlate from '../common/BlankSlate';
import Chips from '../common/Chips';
import List from '../common/List';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import ColumnList from './ColumnList';
import { linesOf, titleOfLine } from './previewLines';
import PreviewSummary from './PreviewSummary';
import PreviewTable from './PreviewTable';
import RowSheet from './RowSheet';

const viewsOf = ({ toMend, skipped }) => [
  { value: 'all', label: t('All') },
  { value: 'toMend', label: t('To mend {count, number}', { count: toMend }) },
  { value: 'skipped', label: t('Skipped {count, number}', { count: skipped }) },
  { value: 'columns', label: t('Columns') },
];

function QuestionSheet({ line, sheetImport: { answer }, onClose }) {
  function choose(value) {
    onClose();
    answer({ [line.row]: value });
  }
  const { choices, answer: chosen } = line.question;
  return (
    <OptionSheet
      title={titleOfLine(line)}
      options={choices}
      value={chosen}
      onPick={choose}
      onClose={onClose}
    />
  );
}

/** What each row of a sheet would do: a table where there is room, and else a list. */
export default function SheetPreview({ layout, kinds, sheetImport }) {
  const { preview, isReading } = sheetImport;
  const isRoomy = useIsRoomy();
  const [view, setView] = useState('all');
  const [opened, setOpened] = useState(null);
  const allLines = useMemo(() => linesOf(preview, kinds), [preview, kinds]);
  const lines = useMemo(
    () => allLines.filter(({ kind }) => view === 'all' || kind === view),
    [allLines, view],
  );

  const summary = <PreviewSummary layout={layout} kinds={kinds} sheetImport={sheetImport} />;
  const views = (
    <Chips label={t('Show')} options={viewsOf(preview.counts)} value={view} onChange={setView} />
  );
  const empty = <BlankSlate icon={mdiCheck} tone="green" title={t('No such rows')} />;
  const header = (
    <Stack>
      {summary}
      {views}
    </Stack>
  );
  if (view === 'columns')
    return <ColumnList layout={layout} header={header} sheetImport={sheetImport} />;

  const renderLine = (line) => (
    <ListRow
      title={titleOfLine(line)}
      subtitle={`${line.message} ${line.details}`.trim()}
      subtitleLines={0}
      trailing={<StatusPill {...kinds[line.kind]} />}
      onPress={line.cells && (() => setOpened(line))}
    />
  );
  // A row that is opened while the server reads the last change waits for its answer.
  const line = !isReading && allLines.find(({ id }) => id === opened?.id);
  const LineSheet = line?.question ? QuestionSheet : RowSheet;

  return (
    <>
      {isRoomy ? (
        <PreviewTable
          rows={lines}
          preview={preview}
          layout={layout}
          kinds={kinds}
          overview={summary}
          empty={empty}
          onOpen={setOpened}
        >
          {views}
        </PreviewTable>
      ) : (
        <List inCard rows={lines} header={header} renderRow={renderLine} empty={empty} />
      )}
      {Boolean(line) && (
        <LineSheet
          line={line}
          layout={layout}
          sheetImport={sheetImport}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
