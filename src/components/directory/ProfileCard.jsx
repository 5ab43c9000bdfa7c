import { useDeclared } from '../../hooks/useDeclared';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import { invitationPill, ROLE_PILLS } from './roles';

export default function ProfileCard({ member, place, children }) {
  const invitation = invitationPill(member);
  const [{ useAvailability, describeAvailability }] = useDeclared('availability');
  const availability = useAvailability()(member);
  const whereabouts = availability && describeAvailability(availability);

  return (
    <Card padded>
      <Stack row gap="lg">
        <Avatar member={member} size={80} />
        <Stack gap="xs" grow>
          <Text variant="heading">{member.name}</Text>
          <Text variant="small" color="muted">
            {[member.title, place].filter(Boolean).join(', ')}
          </Text>
          <Stack row wrap gap="xs">
            <StatusPill {...ROLE_PILLS[member.role]} />
            {whereabouts !== null && (
              <StatusPill label={whereabouts.text} tone={whereabouts.tone} />
            )}
            {invitation !== null && <StatusPill {...invitation} />}
          </Stack>
        </Stack>
      </Stack>
      {children}
    </Card>
  );
}
