import { t } from '@muster/domain/words';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { Meter } from '../common/Meter';

export default function SignedInMeter() {
  const members = useActiveMembers();
  const total = members.length;
  const count = members.filter(({ userId }) => userId).length;
  const label = t('{count, number} of {total, number} signed in', { count, total });
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Meter label={label} share={count / total} />
    </Stack>
  );
}
