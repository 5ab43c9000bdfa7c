import { dayOfMonth, formatDate, formatDateTitle } from '@muster/domain/calendar';
import { sumOf } from '@muster/domain/lists';
import { shiftTypesOf, slotOf } from '@muster/domain/rota/slots';
import { formatCount } from '@muster/domain/text';
import { inHours } from '@muster/domain/time';
import { say, t } from '@muster/domain/words';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useCompany } from '../../hooks/directory/usePeople';
import { useCellSelection } from '../../hooks/rota/useCellSelection';
import { makeStyles } from '../../theme';
import Grid, { GridCell, GridLabel, GridRow } from '../common/table/Grid';
import { PersonCell } from '../common/table/TableCells';
import Text from '../common/Text';
import DayPlan, { chipsOf, describeCell } from './DayPlan';
import { headcountsOn, rowName } from './lineLook';
import SlotMenu, { assigning } from './SlotMenu';

const [NAMES, HOURS, ROW_HEIGHT, CHIP_HEIGHT] = [184, 76, 47, 42];
const CLEARING_KEYS = ['0', 'Delete', 'Backspace'];

function heightOf({ row, cells }) {
  const chips = Math.max(1, ...cells.map((cell) => chipsOf(cell, row.company).length));
  return ROW_HEIGHT + (chips - 1) * CHIP_HEIGHT;
}

// Compared by value, since a change to one day describes its whole week anew.
const Day = memo(function Day({ cell, company, name, at, column, isSelected, isActive, cells }) {
  const styles = useStyles();
  return (
    <GridCell
      aria-label={say([name, formatDate(cell.date, 'MMMEd'), describeCell(cell, company)])}
      style={[styles.day, cell.isPast && styles.quiet, isSelected && styles.selected]}
      {...(cells && { tabIndex: isActive ? 0 : -1, ...cells.propsAt(at, column) })}
    >
      <DayPlan cell={cell} company={company} />
    </GridCell>
  );
}, isEqual);

/** The columns `from` and `to` are selected, and Tab reaches the one `activeAt`. */
const Line = memo(function Line({ line, at, from, to, activeAt, cells, onOpenPerson }) {
  const styles = useStyles();
  const { member, company } = line.row;
  const name = rowName(member);
  return (
    <GridRow aria-label={name} style={member.isOpenRow && styles.quiet}>
      <GridCell
        isFirst
        role="rowheader"
        width={NAMES}
        onPress={cells && !member.isOpenRow ? () => onOpenPerson(member) : undefined}
      >
        {member.isOpenRow ? <Text variant="label">{name}</Text> : <PersonCell member={member} />}
      </GridCell>
      {line.cells.map((cell, column) => (
        <Day
          key={cell.date}
          {...{ cell, company, name, at, column, cells }}
          isSelected={column >= from && column <= to}
          isActive={column === activeAt}
        />
      ))}
      <GridCell width={HOURS}>
        {!member.isOpenRow && (
          <Text variant="label" color={line.overtime > 0 ? 'red' : 'text'}>
            {formatCount(inHours(line.minutes))}
          </Text>
        )}
      </GridCell>
    </GridRow>
  );
});

/** A week on a computer. `onChange(lines, dates, change)` fills the chosen cells. */
export default function RotaGrid({ place, week, lines, empty, onChange, onUndo, onOpenPerson }) {
  const types = shiftTypesOf(useCompany());
  const selection = useCellSelection(lines.length, week.length);
  const { cells, rows, columns, active } = selection;
  const fill = (change) =>
    onChange(lines.slice(rows[0], rows[1] + 1), week.slice(columns[0], columns[1] + 1), change);

  function onKeyDown(event) {
    const { key, ctrlKey, metaKey, altKey } = event;
    const type = types[key - 1];
    if (ctrlKey || metaKey || altKey) {
      if (key !== 'z') return;
      onUndo();
    } else if (type) fill(assigning(slotOf(type)));
    else if (CLEARING_KEYS.includes(key)) fill(() => []);
    else if (!selection.step(event)) return;
    event.preventDefault();
  }

  function renderLine(line) {
    const at = lines.indexOf(line);
    const [from, to] = selection.isShown && at >= rows[0] && at <= rows[1] ? columns : [];
    return (
      <Line
        {...{ line, at, from, to, onOpenPerson }}
        activeAt={at === active[0] ? active[1] : null}
        cells={place.mayEdit ? cells : null}
      />
    );
  }

  const headcounts = week.map((date, column) => headcountsOn(column, lines, types));
  const used = types.filter((type, index) => sumOf(headcounts, (counts) => counts[index]) > 0);
  const opened = selection.isOpen && lines[active[0]];
  return (
    <>
      <Grid
        label={t('Rota')}
        rows={lines}
        heightOf={heightOf}
        renderRow={renderLine}
        empty={empty}
        {...(place.mayEdit && { onKeyDown, onPointerUp: cells.endDrag })}
        head={
          <>
            <GridLabel isFirst role="columnheader" width={NAMES}>
              {place.officeName}
            </GridLabel>
            {week.map((date) => (
              <GridLabel key={date} role="columnheader">
                {[formatDateTitle(date, 'E'), dayOfMonth(date)].join(' ')}
              </GridLabel>
            ))}
            <GridLabel role="columnheader" width={HOURS}>
              {t('Hours')}
            </GridLabel>
          </>
        }
        foot={
          <>
            <GridLabel isFirst width={NAMES}>
              {used.map(({ name }) => name).join(' · ')}
            </GridLabel>
            {headcounts.map((counts, column) => (
              <GridLabel key={column}>
                {used.map((type) => counts[types.indexOf(type)]).join(' · ')}
              </GridLabel>
            ))}
            <GridLabel width={HOURS}>
              {formatCount(
                inHours(sumOf(lines, ({ row, minutes }) => (row.member.isOpenRow ? 0 : minutes))),
              )}
            </GridLabel>
          </>
        }
      />
      {place.mayEdit && (
        <Text variant="caption" color="muted">
          {t(
            'Click a day or drag over several. Arrows move, Shift selects, Delete is a day off, and these keys fill: {keys}. A name opens that person’s weekly pattern.',
            { keys: types.slice(0, 9).map(({ name }, index) => `${index + 1} ${name}`) },
          )}
        </Text>
      )}
      {Boolean(opened) && (
        <SlotMenu
          title={say([rowName(opened.row.member), formatDate(week[active[1]], 'MMMEd')])}
          member={opened.row.member}
          slots={opened.cells[active[1]].slots}
          workplace={place}
          onChange={fill}
          onClose={cells.close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  day: { minHeight: ROW_HEIGHT - 1, padding: 3, gap: 2 },
  quiet: { backgroundColor: colors.page },
  selected: { backgroundColor: tones.brand.tint, boxShadow: `inset 0 0 0 2px ${tones.brand.ink}` },
}));
