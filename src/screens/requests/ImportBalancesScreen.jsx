import { BALANCE_LAYOUT } from '@muster/domain/requests/balanceSheet';
import { t } from '@muster/domain/words';
import Screen from '../../components/common/Screen';
import SheetImport from '../../components/sheets/SheetImport';
import { useRouter } from '../../hooks/useRouter';

const ACTIONS = { preview: 'requests.previewBalances', apply: 'requests.importBalances' };

const FACTS = {
  [t('Each row needs')]: t(
    'A name, email or staff number, and the days that the person has left this year after all approved leave.',
  ),
  [t('It can also have')]: t('The type of leave, which it needs if several have a balance.'),
  [t('Importing again')]: t('Sets the same balances, and adds nothing twice.'),
};

export default function ImportBalancesScreen() {
  const router = useRouter();
  return (
    <Screen title={t('Import opening balances')}>
      <SheetImport
        title={t('Your leave sheet')}
        facts={FACTS}
        actions={ACTIONS}
        layout={BALANCE_LAYOUT}
        nextOf={() => ({
          label: t('See the balances'),
          onPress: () => router.switchTo('LeaveBalances'),
        })}
      />
    </Screen>
  );
}
