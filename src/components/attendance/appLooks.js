import {
  mdiClockEditOutline,
  mdiMapMarkerPath,
  mdiMapMarkerRadiusOutline,
  mdiTableClock,
} from '@mdi/js';

export const APP_LOOKS = {
  checkIn: { icon: mdiMapMarkerRadiusOutline, tone: 'brand' },
  correction: { icon: mdiClockEditOutline, tone: 'amber' },
  timesheet: { icon: mdiTableClock, tone: 'green' },
  routes: { icon: mdiMapMarkerPath, tone: 'indigo' },
};
