import { mdiCheck, mdiFileTableOutline, mdiTrayArrowUp } from '@mdi/js';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { describeCounts } from '../../components/admin/describeCounts';
import ImportPreview from '../../components/admin/ImportPreview';
import ImportProgress from '../../components/admin/ImportProgress';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import BlankSlate from '../../components/common/BlankSlate';
import Facts from '../../components/common/Facts';
import IconTile from '../../components/common/IconTile';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useStaffImport } from '../../hooks/admin/useStaffImport';
import { useRouter } from '../../hooks/useRouter';

const SHEET_RULES = {
  [t('Each row needs')]: t('A name, and an email or a phone number.'),
  [t('It can also have')]: t(
    'A staff number, a job title, a department such as “Operations > Warehouse”, a manager’s name or email, a role, and a status that marks leavers.',
  ),
  [t('Importing again')]: t(
    'Updates people by their staff number, email or phone. An empty cell changes nothing, and nobody is removed.',
  ),
};

function ImportSteps() {
  const router = useRouter();
  const staffImport = useStaffImport();
  const { preview, result, failure, isReading, isImporting, choose } = staffImport;

  if (isImporting) return <ImportProgress />;
  if (preview) return <ImportPreview staffImport={staffImport} />;
  if (result) {
    return (
      <BlankSlate
        icon={mdiCheck}
        tone="green"
        title={t('Import finished')}
        message={t('{counts}. Tell your staff to sign in with their email or phone.', {
          counts: describeCounts(result),
        })}
        action={{ label: t('See the members'), onPress: () => router.replace('Members') }}
      />
    );
  }
  return (
    <Page>
      <Card padded>
        <Stack row>
          <IconTile icon={mdiFileTableOutline} tone="green" size={52} />
          <Stack grow gap="xs">
            <Text variant="heading">{t('Your staff sheet')}</Text>
            <Text variant="small" color="muted">
              {t(
                'Excel or CSV, up to {most, number} rows. You see every change before it is made.',
                { most: LIMITS.staffSheetRows },
              )}
            </Text>
          </Stack>
        </Stack>
        <Banner message={failure} />
        <Button
          icon={mdiTrayArrowUp}
          label={t('Choose file')}
          isBusy={isReading}
          onPress={choose}
        />
      </Card>
      <Card padded>
        <Facts facts={SHEET_RULES} />
      </Card>
    </Page>
  );
}

export default function ImportStaffScreen() {
  return (
    <Screen title={t('Import staff')}>
      <ImportSteps />
    </Screen>
  );
}
