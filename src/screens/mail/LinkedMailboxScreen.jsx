import { mdiKeyOutline, mdiLinkOff } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import LinkForm from '../../components/mail/LinkForm';
import SyncState from '../../components/mail/SyncState';
import { APP_LOOK } from '../../components/mail/appLooks';
import { useLive } from '../../hooks/useLive';
import { mailAccountQuery } from '../../redux/mail/queries';
import { unlinkMailbox } from '../../services/mail/mailbox';

function LinkedAccount({ account }) {
  const [isChanging, setIsChanging] = useState(false);
  const hasForm = isChanging || account.syncState === 'auth_error';

  return (
    <>
      <SyncState account={account} />
      {hasForm && <LinkForm account={account} onLinked={() => setIsChanging(false)} />}
      <Card>
        {!hasForm && <ListRow {...APP_LOOK} title={account.address} subtitle={account.imapHost} />}
        {!hasForm && (
          <ListRow
            icon={mdiKeyOutline}
            tone="slate"
            title={t('Change login')}
            onPress={() => setIsChanging(true)}
          />
        )}
        <ConfirmRow
          icon={mdiLinkOff}
          title={t('Unlink')}
          question={t('Unlink this mailbox?')}
          message={t(
            'Muster deletes the password and its list of your mail. The mail itself stays in your mailbox.',
          )}
          onConfirm={unlinkMailbox}
        />
      </Card>
    </>
  );
}

export default function LinkedMailboxScreen() {
  const account = useLive(mailAccountQuery);
  return (
    <Screen title={t('Linked mailbox')}>
      {account.isLoaded ? (
        <Page>{account.row ? <LinkedAccount account={account.row} /> : <LinkForm />}</Page>
      ) : (
        <NotLoaded live={account} />
      )}
    </Screen>
  );
}
