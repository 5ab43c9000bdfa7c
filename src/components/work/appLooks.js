import {
  mdiAccountStarOutline,
  mdiAirplane,
  mdiBeach,
  mdiBullhornOutline,
  mdiChartLine,
  mdiCheckboxMarkedCircleOutline,
  mdiClockEditOutline,
  mdiEmailOutline,
  mdiMapMarkerPath,
  mdiMapMarkerRadiusOutline,
  mdiReceiptTextOutline,
  mdiStamper,
  mdiStorefrontOutline,
  mdiTextBoxEditOutline,
} from '@mdi/js';

/** Each mini app's icon and tone, for its tile, its rows and its empty state. */
export const APP_LOOKS = {
  reports: { icon: mdiTextBoxEditOutline, tone: 'blue' },
  tasks: { icon: mdiCheckboxMarkedCircleOutline, tone: 'green' },
  checkIn: { icon: mdiMapMarkerRadiusOutline, tone: 'brand' },
  correction: { icon: mdiClockEditOutline, tone: 'amber' },
  routes: { icon: mdiMapMarkerPath, tone: 'indigo' },
  mail: { icon: mdiEmailOutline, tone: 'red' },
  leave: { icon: mdiBeach, tone: 'violet' },
  expense: { icon: mdiReceiptTextOutline, tone: 'rose' },
  trip: { icon: mdiAirplane, tone: 'indigo' },
  leads: { icon: mdiAccountStarOutline, tone: 'amber' },
  customers: { icon: mdiStorefrontOutline, tone: 'blue' },
  announcements: { icon: mdiBullhornOutline, tone: 'amber' },
  orders: { icon: mdiChartLine, tone: 'green' },
  approvals: { icon: mdiStamper, tone: 'indigo' },
};
