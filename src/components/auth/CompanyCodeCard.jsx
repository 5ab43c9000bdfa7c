import { mdiContentCopy, mdiKeyOutline } from '@mdi/js';
import { formatInviteCode } from '@muster/domain/inviteCode';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { inviteQuery } from '../../redux/auth/queries';
import { copyText } from '../../services/device/clipboard';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

export default function CompanyCodeCard() {
  const { row: invite } = useLive(inviteQuery, { target: 'company' });
  const [copy] = useAction(() => copyText(invite.code), { success: 'Code copied.' });
  if (!invite) return null;

  return (
    <Section title="Company invite code">
      <Card>
        <ListRow
          icon={mdiKeyOutline}
          tone="amber"
          title={formatInviteCode(invite.code)}
          subtitle="Anyone who has it can join"
          buttons={
            <IconButton
              variant="tinted"
              size={20}
              icon={mdiContentCopy}
              label="Copy invite code"
              onPress={copy}
            />
          }
        />
      </Card>
    </Section>
  );
}
