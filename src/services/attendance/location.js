import { Refusal } from '@muster/domain/refusal';
import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { logWarning } from '../../utils/log';
import { watchedFix } from './fixes';
import { toFix } from './toFix';

export const locationPermission = {
  check: () => Location.getForegroundPermissionsAsync(),
  request: () => Location.requestForegroundPermissionsAsync(),
};

export async function fetchFix() {
  if (watchedFix()) return watchedFix();
  try {
    // Without `maximumAge`, a browser answers with the first position that it ever found.
    const finding = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      maximumAge: 0,
    });
    const position = await pTimeout(finding, { milliseconds: 30 * SECOND });
    return { ...toFix(position), ...(position.mocked && { isMocked: true }) };
  } catch (error) {
    logWarning(error);
    throw new Refusal(t('Your location could not be found. Check that location services are on.'));
  }
}
