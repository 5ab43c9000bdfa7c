import { mdiClockEditOutline, mdiMapMarkerPath, mdiMapMarkerRadiusOutline } from '@mdi/js';

export const APP_LOOKS = {
  checkIn: { icon: mdiMapMarkerRadiusOutline, tone: 'brand' },
  correction: { icon: mdiClockEditOutline, tone: 'amber' },
  routes: { icon: mdiMapMarkerPath, tone: 'indigo' },
};
