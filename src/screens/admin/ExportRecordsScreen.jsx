import { mdiDownloadOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import ProgressCard from '../../components/admin/ProgressCard';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Facts from '../../components/common/Facts';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useRecordsExport } from '../../hooks/admin/useRecordsExport';

const FACTS = {
  [t('What you get')]: t(
    'A zip of CSV files, which any spreadsheet opens. The export goes in the audit log.',
  ),
  [t('Included')]: t(
    'Company settings, members, departments, punches, requests, announcements, leads, customers, orders, call and SMS usage, and the audit log.',
  ),
  [t('Left out')]: t(
    'All that an admin cannot open, such as chats, mail, reports and routes. Photos and files.',
  ),
};

export default function ExportRecordsScreen() {
  const { run, isBusy, progress, failure } = useRecordsExport();
  return (
    <Screen title={t('Export records')}>
      <Page>
        <Card padded>
          <Facts facts={FACTS} />
        </Card>
        <Banner message={failure} />
        {isBusy ? (
          <ProgressCard
            title={t('Exporting…')}
            label={t('Export progress')}
            share={progress}
            hint={t('Keep this screen open until it ends.')}
          />
        ) : (
          <Button
            icon={mdiDownloadOutline}
            label={progress > 0 ? t('Continue') : t('Export')}
            onPress={run}
          />
        )}
      </Page>
    </Screen>
  );
}
