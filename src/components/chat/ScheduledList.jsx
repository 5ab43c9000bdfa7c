import { mdiClockOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useScheduled } from '../../hooks/chat/useScheduled';
import BlankSlate from '../common/BlankSlate';
import LiveList from '../common/LiveList';
import ScheduledRow from './ScheduledRow';

const renderRow = (message) => <ScheduledRow message={message} />;

/** What the user has scheduled in a `conversation` or, with none, in all. */
export default function ScheduledList({ conversation }) {
  return (
    <LiveList
      inCard
      live={useScheduled(conversation?.id)}
      rowHeight={140}
      renderRow={renderRow}
      empty={
        <BlankSlate
          icon={mdiClockOutline}
          title={t('Nothing is scheduled')}
          message={t(
            'Write a message and press the clock beside it. Only you see it until it is sent.',
          )}
        />
      }
    />
  );
}
