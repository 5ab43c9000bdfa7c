import { mdiMapMarkerCheckOutline, mdiPhoneOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useVisit } from '../../hooks/sales/useVisit';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { dialNumber } from '../../services/device/dial';
import Button from '../common/Button';
import Stack from '../common/Stack';

/** Call a lead or customer, or start a visit to them. */
export default function ReachButtons({ collection, record }) {
  const router = useRouter();
  const { visit, arrive } = useVisit();
  const [call] = useAction(() => dialNumber(record.phone));

  function openVisit() {
    if (!visit) arrive(collection, record);
    router.open('Visit');
  }

  return (
    <Stack row>
      {Boolean(record.phone) && (
        <Button grow variant="outlined" icon={mdiPhoneOutline} label={t('Call')} onPress={call} />
      )}
      <Button
        grow
        variant="outlined"
        icon={mdiMapMarkerCheckOutline}
        label={visit ? t('Your open visit') : t('Arrive')}
        onPress={openVisit}
      />
    </Stack>
  );
}
