import { formatMinutes } from '@muster/domain/attendance/days';
import { formatDate } from '@muster/domain/calendar';
import { useRouter } from '../../hooks/useRouter';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Text from '../common/Text';
import RequestRow from '../requests/RequestRow';
import PunchRow from './PunchRow';

/** The punches and approvals behind a day's figures. */
export default function DayDetails({ day, mayCorrect }) {
  const router = useRouter();
  const hours = (
    <Text variant="small" color="muted">
      {formatMinutes(day.worked)} of {formatMinutes(day.scheduled)}
    </Text>
  );

  return (
    <Section title={formatDate(day.date, 'EEE d MMM')} trailing={hours}>
      <Card>
        {day.absences.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
        {day.punches.map((punch) => (
          <PunchRow
            key={punch.id}
            punch={punch}
            workplace={day.workplace}
            onPress={punch.isCorrection && (() => router.open('Request', { requestId: punch.id }))}
          />
        ))}
        {day.punches.length + day.absences.length === 0 && <ListRow title="No punches" />}
        {day.isIncomplete && (
          <ListRow title="A punch is missing" subtitle="Time without both punches is not counted" />
        )}
        {mayCorrect && (
          <Button
            variant="text"
            label="Ask for a correction"
            onPress={() => router.open('RequestForm', { kind: 'correction', date: day.date })}
          />
        )}
      </Card>
    </Section>
  );
}
