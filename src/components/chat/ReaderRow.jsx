import { useDates } from '../../hooks/useDates';
import { describeAvailability } from '../attendance/availabilityLook';
import PersonRow from '../common/PersonRow';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';

/** When someone read a message or, if they have not, their `availability`. */
export default function ReaderRow({ id, readAt, availability }) {
  const { formatMoment } = useDates();
  if (readAt)
    return (
      <PersonRow
        memberId={id}
        trailing={
          <Text variant="tiny" color="muted">
            {formatMoment(readAt)}
          </Text>
        }
      />
    );
  if (!availability) return <PersonRow memberId={id} />;

  const { text, ...pill } = describeAvailability(availability);
  return (
    <PersonRow
      memberId={id}
      {...(availability.endDate && { subtitle: text, subtitleLines: 2 })}
      trailing={<StatusPill {...pill} />}
    />
  );
}
