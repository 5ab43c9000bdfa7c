import { say, t } from '@muster/domain/words';
import { useMemo } from 'react';
import { makeStyles, space } from '../../theme';
import StatusPill from '../common/StatusPill';
import Table from '../common/table/Table';
import Text from '../common/Text';
import { titleOfLine } from './previewLines';

const MOST_COLUMNS = 3;

/** Those with a bad cell, and then the first in the layout. A row's sheet has the others. */
function columnsToShow({ columns, problems }, { fields }) {
  const atFault = new Set(problems.map(({ field }) => field));
  const [first, ...others] = Object.keys(fields)
    .map((field) => ({ field, column: columns.findIndex((each) => each.field === field) }))
    .filter(({ column }) => column >= 0);
  const fine = others.filter(({ field }) => !atFault.has(field));
  const hidden = fine.slice(Math.max(MOST_COLUMNS - 1 - (others.length - fine.length), 0));
  return first ? [first, ...others.filter((each) => !hidden.includes(each))] : [];
}

function SheetCell({ text, isBad }) {
  const styles = useStyles();
  return (
    <Text
      variant="small"
      numberOfLines={1}
      color={isBad ? 'red' : 'text'}
      style={isBad && styles.bad}
    >
      {text || (isBad && t('Empty'))}
    </Text>
  );
}

export default function PreviewTable({ preview, layout, kinds, onOpen, ...table }) {
  const columns = useMemo(() => {
    const controlOf = (line) => ({
      label: titleOfLine(line),
      disabled: !line.cells,
      onPress: line.cells && (() => onOpen(line)),
    });
    const sheetColumn = ({ field, column }, index) => {
      const valueIn = ({ cells, name }) => cells?.[column] ?? (index === 0 ? name : '');
      return {
        title: say(layout.fields[field].label),
        flex: 3,
        valueIn,
        render: (line) => (
          <SheetCell
            text={valueIn(line)}
            isBad={line.problems.some((each) => each.field === field)}
          />
        ),
      };
    };
    return [
      {
        title: t('Row'),
        flex: 1.4,
        valueIn: ({ row }) => row,
        controlOf,
      },
      ...columnsToShow(preview, layout).map(sheetColumn),
      {
        title: t('Result'),
        flex: 2.7,
        valueIn: ({ kind }) => kinds[kind].label,
        render: ({ kind }) => <StatusPill {...kinds[kind]} />,
      },
      {
        title: t('Details'),
        flex: 5,
        lines: 0,
        valueIn: ({ message, details }) => `${message} ${details}`.trim(),
      },
    ];
  }, [preview, layout, kinds, onOpen]);

  return <Table columns={columns} filterLabel={t('Search')} {...table} />;
}

const useStyles = makeStyles(({ tones }) => ({
  bad: { padding: space.xs, borderRadius: space.xs, backgroundColor: tones.red.tint },
}));
