import { mdiAccountStarOutline, mdiChartLine, mdiStorefrontOutline } from '@mdi/js';

export const APP_LOOKS = {
  leads: { icon: mdiAccountStarOutline, tone: 'amber' },
  customers: { icon: mdiStorefrontOutline, tone: 'blue' },
  orders: { icon: mdiChartLine, tone: 'green' },
};
