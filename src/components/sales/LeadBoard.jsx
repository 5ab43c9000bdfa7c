import { editOf } from '@muster/domain/edits';
import { isOpenLead, LEAD_STAGES, soonestStepFirst } from '@muster/domain/sales/kinds';
import { centsByCurrency, formatCents, funnelOf } from '@muster/domain/sales/summary';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useSend } from '../../hooks/useSend';
import { salesSummariesQuery } from '../../redux/sales/queries';
import { savedSalesRecord } from '../../services/sales/sales';
import { makeStyles, radius, space } from '../../theme';
import { tellFailure } from '../../utils/feedback';
import { DropZone } from '../common/dragging';
import LiveList from '../common/LiveList';
import Stack from '../common/Stack';
import Text from '../common/Text';
import CloseLeadSheet from './CloseLeadSheet';
import LeadCard from './LeadCard';
import { salesPill } from './salesLook';

const STAGES = Object.keys(LEAD_STAGES);
const COLUMN_WIDTH = 170;

/** `whole` is the stage's count and value by the owners' summaries, which serve while the column has more pages. */
function Column({ whole, ownerIds, search, onDrop, renderCard }) {
  const styles = useStyles();
  const { stage } = whole;
  const { label } = salesPill(stage);
  const live = useSalesRecords({ collection: 'leads', ownerIds, search, having: { stage } });
  const total = live.hasMore
    ? !search && whole
    : { count: live.rows.length, cents: centsByCurrency(live.rows) };

  return (
    <DropZone onDrop={onDrop}>
      {(isOver) => (
        <Stack
          grow
          gap="sm"
          role="region"
          aria-label={label}
          style={[styles.column, isOver && styles.over]}
        >
          <Stack row wrap gap="xs" style={styles.head}>
            <Text role="heading" aria-level={2} weight="bold">
              {label}{' '}
              {live.isLoaded && Boolean(total) && (
                <Text color="muted">{formatCount(total.count)}</Text>
              )}
            </Text>
            <Text variant="label" color="brand">
              {Boolean(total) && formatCents(total.cents).join('\n')}
            </Text>
          </Stack>
          <LiveList
            live={live}
            rows={live.hasMore ? live.rows : soonestStepFirst(live.rows)}
            rowHeight={104}
            renderRow={renderCard}
            empty={<View style={styles.vacant} />}
          />
        </Stack>
      )}
    </DropZone>
  );
}

/** Leads in a column for each stage. `children` are the tools above it. */
export default function LeadBoard({ ownerIds, search, children }) {
  const styles = useStyles();
  const send = useSend();
  const today = useToday();
  const { rows: summaries } = useLive(salesSummariesQuery, { ownerIds });
  const [closing, setClosing] = useState(null);
  const stepped = useRef(null);

  const changerOf = (lead) => (content) =>
    send(savedSalesRecord, { collection: 'leads', id: lead.id, edit: editOf(lead, content) }).catch(
      tellFailure,
    );

  function move(lead, stage) {
    if (stage === lead.stage) return;
    if (isOpenLead({ stage })) changerOf(lead)({ stage });
    else setClosing({ lead, stage });
  }

  // It wraps round, since the way to Lost would otherwise lead through Converted.
  function step(lead, by) {
    const stage = STAGES.at((STAGES.indexOf(lead.stage) + by) % STAGES.length);
    stepped.current = `${lead.id} ${stage}`;
    move(lead, stage);
  }

  function takeFocus({ id, stage }) {
    if (stepped.current !== `${id} ${stage}`) return false;
    stepped.current = null;
    return true;
  }

  return (
    <Stack grow style={styles.page}>
      {children}
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {funnelOf(summaries).map((whole) => (
          <Column
            key={whole.stage}
            whole={whole}
            ownerIds={ownerIds}
            search={search}
            onDrop={(lead) => move(lead, whole.stage)}
            renderCard={(lead) => (
              <LeadCard lead={lead} today={today} takeFocus={takeFocus} onStep={step} />
            )}
          />
        ))}
      </ScrollView>
      <Text variant="caption" color="muted">
        {t(
          'Drag one of your leads to another stage, or move it with the left and right arrow keys.',
        )}
      </Text>
      {closing !== null && (
        <CloseLeadSheet
          {...closing}
          change={changerOf(closing.lead)}
          onClose={() => setClosing(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  page: { padding: space.lg },
  columns: { width: '100%', minWidth: STAGES.length * COLUMN_WIDTH },
  column: { padding: space.xs, borderRadius: radius.card },
  vacant: {
    height: 96,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  over: { backgroundColor: tones.brand.tint },
  head: {
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
}));
