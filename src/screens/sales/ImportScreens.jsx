import { SHEET_LAYOUTS } from '@muster/domain/sales/sheetLayouts';
import { t } from '@muster/domain/words';
import Screen from '../../components/common/Screen';
import { ROW_KINDS } from '../../components/sheets/previewLines';
import SheetImport from '../../components/sheets/SheetImport';
import { useRouter } from '../../hooks/useRouter';

const DUPLICATES_FIRST = {
  updated: { ...ROW_KINDS.updated, isFirst: true },
  skipped: { ...ROW_KINDS.skipped, isFirst: true },
};

function screenFor(collection, { title, optional, actions, listRoute }) {
  const facts = {
    [t('Each row needs')]: t('A name or a company.'),
    [t('It can also have')]: optional,
    [t('Importing again')]: t(
      'Adds nobody twice, and empties no field. Duplicates are shown first.',
    ),
  };

  return function ImportScreen() {
    const router = useRouter();
    return (
      <Screen title={title}>
        <SheetImport
          title={t('Your sheet')}
          facts={facts}
          actions={actions}
          layout={SHEET_LAYOUTS[collection]}
          ownKinds={DUPLICATES_FIRST}
          nextOf={() => ({ label: t('See the list'), onPress: () => router.switchTo(listRoute) })}
        />
      </Screen>
    );
  };
}

export const ImportLeadsScreen = screenFor('leads', {
  title: t('Import leads'),
  optional: t(
    'Phone, email, stage, source, value, next step with its date, note, and an owner from your team.',
  ),
  actions: { preview: 'sales.previewLeads', apply: 'sales.importLeads' },
  listRoute: 'Leads',
});

export const ImportCustomersScreen = screenFor('customers', {
  title: t('Import customers'),
  optional: t('Phone, email, address, note, and an owner from your team.'),
  actions: { preview: 'sales.previewCustomers', apply: 'sales.importCustomers' },
  listRoute: 'Customers',
});
