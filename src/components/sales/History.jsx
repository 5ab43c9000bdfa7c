import { formatDate } from '@muster/domain/calendar';
import { partyNameOf } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useLive } from '../../hooks/useLive';
import { useSend } from '../../hooks/useSend';
import { activitiesQuery } from '../../redux/sales/queries';
import { newActivity } from '../../services/sales/activities';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Activity from './Activity';
import ActivitySheet from './ActivitySheet';
import SalesRow from './SalesRow';

const ADDED = { note: t('Add a note'), call: t('Log a call') };

const timeOf = (entry) => entry.at ?? entry.createdAt;

function renderEntry(entry) {
  if (entry.kind) return <Activity activity={entry} />;
  const details = [entry.number && `#${entry.number}`, entry.title, formatDate(entry.date)];
  return (
    <SalesRow
      collection="orders"
      record={entry}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLines={2}
    />
  );
}

/** It stops where a list with more pages does, so that it has no hole. */
function interleaved(lists) {
  const oldest = Math.max(
    0,
    ...lists.filter(({ hasMore }) => hasMore).map(({ rows }) => timeOf(rows.at(-1))),
  );
  return lists
    .flatMap(({ rows }) => rows)
    .filter((entry) => timeOf(entry) >= oldest)
    .sort((a, b) => timeOf(b) - timeOf(a));
}

function describeRest(lists, entries) {
  const awaited = lists.find(({ isLoaded, status }) => !isLoaded && status !== 'denied');
  if (!awaited) return entries.length === 0 && { title: t('Nothing has happened yet') };
  return awaited.status === 'loading'
    ? { title: t('Checking…') }
    : {
        title: t('Not on this device yet'),
        subtitle: t('It will load by itself when you are back online.'),
      };
}

/** All that has happened with a lead or customer. `orders` is a customer's live list of those. */
export default function History({ collection, record, orders }) {
  const send = useSend();
  const [kind, setKind] = useState(null);
  const lists = [useLive(activitiesQuery, { collection, id: record.id }), orders].filter(Boolean);
  const entries = interleaved(lists);
  const rest = describeRest(lists, entries);

  return (
    <Section title={t('History')}>
      <Stack row>
        {Object.entries(ADDED).map(([key, label]) => (
          <Button key={key} grow variant="outlined" label={label} onPress={() => setKind(key)} />
        ))}
      </Stack>
      <Card>
        {entries.map((entry) => (
          <RowBoundary key={entry.id} row={entry} render={renderEntry} />
        ))}
        {Boolean(rest) && <ListRow subtitleLines={2} {...rest} />}
        {lists.some(({ hasMore }) => hasMore) && (
          <Button
            fullWidth
            variant="text"
            label={t('Show more')}
            onPress={() => lists.forEach(({ loadMore }) => loadMore())}
          />
        )}
      </Card>
      {kind !== null && (
        <ActivitySheet
          title={ADDED[kind]}
          kind={kind}
          draftKey={`${record.id}/${kind}`}
          onSave={(text) =>
            send(newActivity, {
              collection,
              recordId: record.id,
              name: partyNameOf(record),
              kind,
              text,
            })
          }
          onClose={() => setKind(null)}
        />
      )}
    </Section>
  );
}
