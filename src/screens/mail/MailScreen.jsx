import { mdiCogOutline, mdiRefresh } from '@mdi/js';
import { RECENT_DAYS } from '@muster/domain/mail/items';
import { t } from '@muster/domain/words';
import { useEffect, useState } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import Chips from '../../components/common/Chips';
import LiveList from '../../components/common/LiveList';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import LinkForm from '../../components/mail/LinkForm';
import MailRow from '../../components/mail/MailRow';
import MailSheet from '../../components/mail/MailSheet';
import SyncState from '../../components/mail/SyncState';
import { APP_LOOK } from '../../components/mail/appLooks';
import { useAction } from '../../hooks/useAction';
import { useIsInView } from '../../hooks/useIsInView';
import { useLive } from '../../hooks/useLive';
import { useLoadAll } from '../../hooks/useLoadAll';
import { useRouter } from '../../hooks/useRouter';
import { mailAccountQuery, mailItemsQuery } from '../../redux/mail/queries';
import { syncMailbox } from '../../services/mail/mailbox';
import { logWarning } from '../../utils/log';

const SHOWN = [
  { value: false, label: t('mail|Recent') },
  { value: true, label: t('mail|Dismissed') },
];

function Mailbox({ account }) {
  const router = useRouter();
  const items = useLive(mailItemsQuery);
  const isInView = useIsInView();
  const [sync, isSyncing] = useAction(syncMailbox);
  const openSettings = () => router.open('LinkedMailbox');
  const [open, setOpen] = useState(null);
  const [wantsDismissed, setWantsDismissed] = useState(false);
  const { dismissedIds = [], listed } = account;
  const hasDismissed = dismissedIds.some((id) => id in listed);
  const rows = items.rows.filter(
    ({ id }) => dismissedIds.includes(id) === (hasDismissed && wantsDismissed),
  );

  // Dismissed mail takes places in the first page.
  useLoadAll(items, hasDismissed);

  useEffect(() => {
    if (isInView) syncMailbox().catch(logWarning);
  }, [isInView]);

  const wayOut =
    account.syncState === 'auth_error'
      ? { label: t('Fix login'), onPress: openSettings }
      : { label: t('Try again'), onPress: sync, isBusy: isSyncing };
  return (
    <Screen
      title={t('Mail')}
      subtitle={account.address}
      actions={[
        { icon: mdiRefresh, label: t('Sync now'), disabled: isSyncing, onPress: sync },
        { icon: mdiCogOutline, label: t('Mailbox settings'), onPress: openSettings },
      ]}
    >
      <LiveList
        inCard
        live={items}
        rows={rows}
        header={
          <Stack gap="xs">
            <SyncState account={account} action={wayOut} />
            {hasDismissed && (
              <Chips
                label={t('Show')}
                options={SHOWN}
                value={wantsDismissed}
                onChange={setWantsDismissed}
              />
            )}
          </Stack>
        }
        renderRow={(item) => <MailRow item={item} onPress={() => setOpen(item)} />}
        refreshing={isSyncing}
        onRefresh={sync}
        empty={
          <BlankSlate
            {...APP_LOOK}
            title={t('No recent mail')}
            message={t('Your inbox has nothing from the last {count} days.', {
              count: RECENT_DAYS,
            })}
          />
        }
      />
      {open !== null && (
        <MailSheet item={open} dismissedIds={dismissedIds} onClose={() => setOpen(null)} />
      )}
    </Screen>
  );
}

export default function MailScreen() {
  const account = useLive(mailAccountQuery);
  if (account.row) return <Mailbox account={account.row} />;

  return (
    <Screen title={t('Mail')}>
      {account.isLoaded ? (
        <Page>
          <LinkForm />
        </Page>
      ) : (
        <NotLoaded live={account} />
      )}
    </Screen>
  );
}
