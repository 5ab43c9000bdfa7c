import Card from '../common/Card';
import { Meter } from '../common/Meter';
import Text from '../common/Text';

export default function ProgressCard({ title, label, share, hint }) {
  return (
    <Card padded>
      <Text variant="heading">{`${title} ${Math.round(share * 100)}%`}</Text>
      <Meter label={label} share={share} />
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </Card>
  );
}
