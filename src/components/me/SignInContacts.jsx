import { mdiEmailOutline, mdiPhoneOutline } from '@mdi/js';
import { formatPhone } from '@muster/domain/directory/contact';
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
  { kind: 'email', noun: 'email address', icon: mdiEmailOutline, format: String },
  { kind: 'phone', noun: 'phone number', icon: mdiPhoneOutline, format: formatPhone },
];

export default function SignInContacts({ account }) {
  const me = useMe();
  const [adding, setAdding] = useState(null);

  async function add(proof) {
    await addContact(proof);
    setAdding(null);
    tellDone(`You can now sign in with ${proof.contact}.`);
  }

  return (
    <Section title="You sign in with">
      <Card>
        {KINDS.map(({ kind, noun, icon, format }) => (
          <ListRow
            key={kind}
            icon={icon}
            tone={account[kind] ? 'brand' : 'slate'}
            title={account[kind] ? format(account[kind]) : `Add your ${noun}`}
            subtitle={account[kind] ? `Change your ${noun}` : 'A second way to sign in'}
            onPress={() => setAdding({ kind, noun })}
          />
        ))}
      </Card>
      {adding !== null && (
        <ScrollSheet title={`Your ${adding.noun}`} onClose={() => setAdding(null)}>
          <Text variant="small" color="muted">
            It takes the place of any {adding.noun} you have now, and colleagues see it in the
            Directory.
          </Text>
          <ProveContact
            label={`New ${adding.noun}`}
            kind={adding.kind}
            suggested={account[adding.kind] ? '' : me[adding.kind]}
            onSubmit={add}
          />
        </ScrollSheet>
      )}
    </Section>
  );
}
