import { mdiCheckAll, mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { isWaitedFor, readershipOf } from '@muster/domain/announcements/readers';
import { listNames } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { readersQuery, rollQuery } from '../../redux/announcements/queries';
import { remindUnread } from '../../services/announcements/announcements';
import AnswerTally from '../common/AnswerTally';
import Card from '../common/Card';
import ExportButtons from '../common/ExportButtons';
import List from '../common/List';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RemindButton from '../common/RemindButton';
import Sheet from '../common/Sheet';
import StatusPill from '../common/StatusPill';
import { describeTotal } from './announcementLook';

const STAGES = {
  confirmed: {
    icon: mdiCheckAll,
    tone: 'green',
    titleOf: (count) => t('Confirmed by {count, number}', { count }),
  },
  read: {
    icon: mdiEyeOutline,
    tone: 'blue',
    titleOf: (count) => t('Opened by {count, number}', { count }),
  },
  unread: {
    icon: mdiEyeOffOutline,
    tone: 'slate',
    titleOf: (count) => t('Not read by {count, number}', { count }),
  },
};

export default function Readership({ announcement }) {
  const { formatMoment } = useDates();
  const membersById = useMembersById();
  const params = { announcementId: announcement.id };
  const [roll, readers] = [useLive(rollQuery, params), useLive(readersQuery, params)];
  const [openStage, setOpenStage] = useState(null);
  if (!roll.row || !readers.isLoaded) return null;

  const people = readershipOf(announcement, roll.row, readers.rows);
  const [first, later] = [false, true].map((wanted) =>
    people.filter(({ isLater }) => isLater === wanted),
  );
  const at = (wanted, among = people) => among.filter(({ stage }) => stage === wanted);
  const titleOf = (stage) => STAGES[stage].titleOf(at(stage).length);
  const waiting = people.filter(
    (person) => membersById.get(person.id)?.active && isWaitedFor(announcement, person),
  );

  function renderPerson({ id, reader: { confirmedVersion: version, confirmedAt, byLink } = {} }) {
    const subtitle =
      version > 0 &&
      t('Confirmed version {version}: {moment}', {
        version,
        moment: formatMoment(confirmedAt[version]),
      });
    return (
      <PersonRow
        memberId={id}
        subtitleLines={2}
        trailing={Boolean(byLink?.[version]) && <StatusPill label={t('Given by link')} />}
        {...(subtitle && { subtitle })}
      />
    );
  }

  return (
    <>
      <Card padded>
        <AnswerTally
          title={describeTotal(announcement, first)}
          shares={Object.entries(STAGES).map(([stage, { tone }]) => ({
            tone,
            count: at(stage, first).length,
          }))}
          note={
            later.length > 0 &&
            t('Of those who joined later: {total}', { total: describeTotal(announcement, later) })
          }
        />
      </Card>
      {people.length > 0 && (
        <Card>
          {Object.entries(STAGES)
            .filter(([stage]) => at(stage).length > 0)
            .map(([stage, { icon, tone }]) => (
              <ListRow
                key={stage}
                icon={icon}
                tone={tone}
                title={titleOf(stage)}
                subtitle={listNames(at(stage).map(({ id }) => membersById.get(id)))}
                onPress={() => setOpenStage(stage)}
              />
            ))}
        </Card>
      )}
      {announcement.state === 'live' && (
        <RemindButton count={waiting.length} onRemind={() => remindUnread(announcement.id)} />
      )}
      <ExportButtons action="announcements.exportReaders" input={params} />
      {openStage !== null && (
        <Sheet tall title={titleOf(openStage)} onClose={() => setOpenStage(null)}>
          <List rows={at(openStage)} renderRow={renderPerson} />
        </Sheet>
      )}
    </>
  );
}
