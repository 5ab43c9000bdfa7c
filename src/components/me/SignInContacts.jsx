import { mdiEmailOutline, mdiPhoneOutline } from '@mdi/js';
import { formatPhone } from '@muster/domain/directory/contact';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { addContact } from '../../services/auth/membership';
import { tellDone } from '../../utils/feedback';
import ProveContact from '../auth/ProveContact';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import ScrollSheet from '../common/ScrollSheet';
import Section from '../common/Section';
import Text from '../common/Text';

const KINDS = [
  {
    kind: 'email',
    invitation: t('Add your email address'),
    change: t('Change your email address'),
    sheet: {
      title: t('Your email address'),
      label: t('New email address'),
      hint: t(
        'It takes the place of any email address you have now, and colleagues see it in the Directory.',
      ),
    },
    icon: mdiEmailOutline,
    format: String,
  },
  {
    kind: 'phone',
    invitation: t('Add your phone number'),
    change: t('Change your phone number'),
    sheet: {
      title: t('Your phone number'),
      label: t('New phone number'),
      hint: t(
        'It takes the place of any phone number you have now, and colleagues see it in the Directory.',
      ),
    },
    icon: mdiPhoneOutline,
    format: formatPhone,
  },
];

export default function SignInContacts({ account }) {
  const me = useMe();
  const [adding, setAdding] = useState(null);

  async function add(proof) {
    await addContact(proof);
    setAdding(null);
    tellDone(t('You can now sign in with {contact}.', { contact: proof.contact }));
  }

  return (
    <Section title={t('You sign in with')}>
      <Card>
        {KINDS.map(({ kind, invitation, change, sheet, icon, format }) => (
          <ListRow
            key={kind}
            icon={icon}
            tone={account[kind] ? 'brand' : 'slate'}
            title={account[kind] ? format(account[kind]) : invitation}
            subtitle={account[kind] ? change : t('A second way to sign in')}
            onPress={() => setAdding({ kind, ...sheet })}
          />
        ))}
      </Card>
      {adding !== null && (
        <ScrollSheet title={adding.title} onClose={() => setAdding(null)}>
          <Text variant="small" color="muted">
            {adding.hint}
          </Text>
          <ProveContact
            label={adding.label}
            kind={adding.kind}
            suggested={account[adding.kind] ? '' : me[adding.kind]}
            onSubmit={add}
          />
        </ScrollSheet>
      )}
    </Section>
  );
}
