import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';

const ROLE_PILLS = {
  employee: { label: 'Employee', tone: 'slate' },
  manager: { label: 'Manager', tone: 'blue' },
  admin: { label: 'Admin', tone: 'violet' },
};

export default function ProfileCard({ member, place }) {
  return (
    <Card padded>
      <Stack row gap="lg">
        <Avatar member={member} size={80} />
        <Stack gap="xs" grow>
          <Text variant="heading">{member.name}</Text>
          <Text variant="small" color="muted">
            {[member.title, place].filter(Boolean).join(', ')}
          </Text>
          <Stack row>
            <StatusPill {...ROLE_PILLS[member.role]} />
          </Stack>
        </Stack>
      </Stack>
    </Card>
  );
}
