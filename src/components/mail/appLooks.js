import { mdiEmailOutline } from '@mdi/js';

export const APP_LOOK = { icon: mdiEmailOutline, tone: 'red' };
