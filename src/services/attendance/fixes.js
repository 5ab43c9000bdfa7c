import { SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import * as Location from 'expo-location';
import { isInForeground } from '../device/foreground';

export const TRACK_TASK = 'muster-track';

const isRunning = () => Location.hasStartedLocationUpdatesAsync(TRACK_TASK);

/**
 * On a phone the fixes go to the background task. It is started in front, with a notification on
 * Android and the blue pill on iOS, so "while using the app" is all the permission that it needs.
 */
export async function startFixes() {
  // After a kill, Android restores the task without its notification, and so gives it no fixes in the
  // background. Starting it again brings that back, and is allowed only in front.
  if (!isInForeground() && (await isRunning())) return;
  await Location.startLocationUpdatesAsync(TRACK_TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: 5 * SECOND,
    distanceInterval: 0,
    deferredUpdatesInterval: 15 * SECOND,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('Muster is recording your route'),
      notificationBody: t('Only you can see it. It stops when you clock out.'),
    },
  });
}

export async function stopFixes() {
  if (await isRunning()) await Location.stopLocationUpdatesAsync(TRACK_TASK);
}

/** A phone can always be asked for a fresh position. */
export const watchedFix = () => null;
