import { mdiEyeOffOutline } from '@mdi/js';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useReadership } from '../../hooks/announcements/useReadership';
import { remindUnread } from '../../services/announcements/announcements';
import Card from '../common/Card';
import List from '../common/List';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RemindButton from '../common/RemindButton';
import Section from '../common/Section';
import Sheet from '../common/Sheet';

const renderPerson = ({ id }) => <PersonRow memberId={id} />;

export default function Readership({ announcement }) {
  const { isLoaded, rows: waiting, readCount } = useReadership(announcement);
  const [isListOpen, setIsListOpen] = useState(false);
  if (!isLoaded) return null;

  const title = t('Not read by {count, number}', { count: waiting.length });
  return (
    <Section
      title={t('Read by {count, number} of {total, number}', {
        count: readCount,
        total: readCount + waiting.length,
      })}
    >
      {waiting.length > 0 && (
        <Card>
          <ListRow
            icon={mdiEyeOffOutline}
            tone="slate"
            title={title}
            subtitle={say(waiting.slice(0, 10).map(({ name }) => name))}
            onPress={() => setIsListOpen(true)}
          />
        </Card>
      )}
      <RemindButton count={waiting.length} onRemind={() => remindUnread(announcement.id)} />
      {isListOpen && (
        <Sheet tall title={title} onClose={() => setIsListOpen(false)}>
          <List rows={waiting} renderRow={renderPerson} />
        </Sheet>
      )}
    </Section>
  );
}
