import { mdiEyeOffOutline } from '@mdi/js';
import { formatCount } from '@muster/domain/text';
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

  const title = `Not read by ${formatCount(waiting.length)}`;
  return (
    <Section
      title={`Read by ${formatCount(readCount)} of ${formatCount(readCount + waiting.length)}`}
    >
      {waiting.length > 0 && (
        <Card>
          <ListRow
            icon={mdiEyeOffOutline}
            tone="slate"
            title={title}
            subtitle={waiting
              .slice(0, 10)
              .map(({ name }) => name)
              .join(', ')}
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
