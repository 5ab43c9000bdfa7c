import { mdiDeleteOutline, mdiExitRun } from '@mdi/js';
import { closesWithout } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import DeleteAccountSheet from '../../components/auth/DeleteAccountSheet';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SignInContacts from '../../components/me/SignInContacts';
import { useActiveMembers, useCompany, useMe } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { accountQuery } from '../../redux/auth/queries';
import { selectIdentity } from '../../redux/session';
import { leaveCompany } from '../../services/auth/membership';

const LEAVING = t(
  'You lose your chats and records there at once, with anything still unsent. Your messages stay, as from a former member.',
);

export default function AccountScreen() {
  const company = useCompany();
  const account = useLive(accountQuery, { uid: useSelector(selectIdentity)?.uid });
  const isClosing = closesWithout(useMe(), useActiveMembers());
  const closing = t(
    'You are the only one who has signed in, so this closes {name} for good. Nobody can join it or open its records again.',
    { name: company.name },
  );
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title={t('Account and sign-in')}>
      {account.row ? (
        <Page>
          <SignInContacts account={account.row} />
          <Card>
            <ConfirmRow
              icon={mdiExitRun}
              title={t('Leave company')}
              question={
                isClosing
                  ? t('Leave and close {name}?', { name: company.name })
                  : t('Leave {name}?', { name: company.name })
              }
              message={isClosing ? closing : LEAVING}
              onConfirm={leaveCompany}
            />
            <ListRow
              icon={mdiDeleteOutline}
              tone="red"
              title={t('Delete account')}
              trailing={null}
              onPress={() => setIsDeleting(true)}
            />
          </Card>
        </Page>
      ) : (
        <NotLoaded live={account} />
      )}
      {isDeleting && (
        <DeleteAccountSheet warning={isClosing && closing} onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}
