import { STAFF_LAYOUT } from '@muster/domain/admin/staffLayout';
import { t } from '@muster/domain/words';
import ImportProgress from '../../components/admin/ImportProgress';
import Screen from '../../components/common/Screen';
import SheetImport from '../../components/sheets/SheetImport';
import { useRouter } from '../../hooks/useRouter';

const ACTIONS = { preview: 'admin.previewImport', apply: 'admin.importStaff' };

const FACTS = {
  [t('Each row needs')]: t('A name, and an email or a phone number.'),
  [t('It can also have')]: t(
    'A staff number, a job title, a department such as “Operations > Warehouse”, a workplace, a manager’s name or email, a role, a start date, a language, and a status that marks leavers.',
  ),
  [t('Importing again')]: t(
    'Updates people by their staff number, email or phone. An empty cell changes nothing, and nobody is removed.',
  ),
};

const OWN_KINDS = {
  workplace: {
    label: t('New workplace'),
    tone: 'violet',
    countOf: (count) =>
      t('{count, plural, one {# new workplace} other {# new workplaces}}', { count }),
  },
  department: {
    label: t('New department'),
    tone: 'indigo',
    countOf: (departments) =>
      t('{departments, plural, one {# new department} other {# new departments}}', { departments }),
  },
};

export default function ImportStaffScreen() {
  const router = useRouter();
  const nextOf = ({ added }) =>
    added > 0
      ? { label: t('several|Invite them'), onPress: () => router.replace('Invitations') }
      : { label: t('See the members'), onPress: () => router.replace('Members') };

  return (
    <Screen title={t('Import staff')}>
      <SheetImport
        title={t('Your staff sheet')}
        facts={FACTS}
        actions={ACTIONS}
        layout={STAFF_LAYOUT}
        ownKinds={OWN_KINDS}
        progress={<ImportProgress />}
        nextOf={nextOf}
      />
    </Screen>
  );
}
