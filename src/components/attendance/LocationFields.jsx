import { mdiCrosshairsGps } from '@mdi/js';
import { parseCoordinates } from '@muster/domain/attendance/coordinates';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { fetchFix, locationPermission } from '../../services/attendance/location';
import Button from '../common/Button';
import Card from '../common/Card';
import TextField from '../common/form/TextField';
import PermissionBanner from '../common/PermissionBanner';
import MapView from './MapView';

export default function LocationFields({ form }) {
  const permission = usePermission(locationPermission);
  const [officeName, position, radiusM] = useWatch({
    control: form.control,
    name: ['officeName', 'position', 'radiusM'],
  });
  const place = parseCoordinates(position);
  const preview = place && {
    officeName,
    officeLat: place.lat,
    officeLng: place.lng,
    radiusM: Math.abs(Number(radiusM)) || 0,
  };

  const [fillFromDevice, isLocating] = useAction(async () => {
    if (!(await permission.ask())) return;
    const { lat, lng } = await fetchFix();
    form.setValue('position', `${lat.toFixed(5)}, ${lng.toFixed(5)}`, { shouldValidate: true });
  });

  return (
    <>
      <Card>
        <MapView workplace={preview} height={180} />
      </Card>
      <TextField
        form={form}
        name="position"
        label={t('Location')}
        hint={t('Paste coordinates or a map’s link.')}
        placeholder="40.7128, -74.0060"
        autoCorrect={false}
      />
      <PermissionBanner
        permission={permission}
        message={t('Location is off for Muster, so paste the coordinates.')}
      />
      <Button
        variant="outlined"
        icon={mdiCrosshairsGps}
        label={t('Use where I am')}
        disabled={permission.isDenied}
        isBusy={isLocating}
        onPress={fillFromDevice}
      />
      <TextField form={form} name="radiusM" label={t('Radius in metres')} inputMode="numeric" />
    </>
  );
}
