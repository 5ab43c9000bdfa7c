import { mdiDeleteOutline, mdiExitRun } from '@mdi/js';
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
import { useCompany } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { accountQuery } from '../../redux/auth/queries';
import { selectIdentity } from '../../redux/session';
import { leaveCompany } from '../../services/auth/membership';

export default function AccountScreen() {
  const company = useCompany();
  const account = useLive(accountQuery, { uid: useSelector(selectIdentity)?.uid });
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title="Account and sign-in">
      {account.row ? (
        <Page>
          <SignInContacts account={account.row} />
          <Card>
            <ConfirmRow
              icon={mdiExitRun}
              title="Leave company"
              question={`Leave ${company.name}?`}
              message="You lose your chats and records there at once, with anything still unsent. Your messages stay, as from a former member."
              onConfirm={leaveCompany}
            />
            <ListRow
              icon={mdiDeleteOutline}
              tone="red"
              title="Delete account"
              trailing={null}
              onPress={() => setIsDeleting(true)}
            />
          </Card>
        </Page>
      ) : (
        <NotLoaded live={account} />
      )}
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
