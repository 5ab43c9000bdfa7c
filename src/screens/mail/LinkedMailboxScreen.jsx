import { mdiEmailOutline } from '@mdi/js';
import { useState } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import LinkForm from '../../components/mail/LinkForm';
import SyncState from '../../components/mail/SyncState';
import { useLive } from '../../hooks/useLive';
import { mailAccountQuery } from '../../redux/mail/queries';
import { unlinkMailbox } from '../../services/mail/mailbox';

function LinkedAccount({ account }) {
  const [isChanging, setIsChanging] = useState(false);
  const [isUnlinking, setIsUnlinking] = useState(false);

  return (
    <>
      <SyncState account={account} />
      {isChanging || account.syncState === 'auth_error' ? (
        <LinkForm account={account} onLinked={() => setIsChanging(false)} />
      ) : (
        <>
          <Card>
            <ListRow
              icon={mdiEmailOutline}
              tone="rose"
              title={account.address}
              subtitle={account.imapHost}
            />
          </Card>
          <Button variant="outlined" label="Change login" onPress={() => setIsChanging(true)} />
        </>
      )}
      <Button
        variant="outlined"
        tone="red"
        label="Unlink mailbox"
        onPress={() => setIsUnlinking(true)}
      />
      {isUnlinking && (
        <ConfirmSheet
          title="Unlink this mailbox?"
          message="Muster deletes the password and its list of your mail. The mail itself stays in your mailbox."
          confirmLabel="Unlink"
          onConfirm={unlinkMailbox}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </>
  );
}

export default function LinkedMailboxScreen() {
  const account = useLive(mailAccountQuery);
  return (
    <Screen title="Linked mailbox">
      {account.isLoaded ? (
        <Page>{account.row ? <LinkedAccount account={account.row} /> : <LinkForm />}</Page>
      ) : (
        <NotLoaded live={account} />
      )}
    </Screen>
  );
}
