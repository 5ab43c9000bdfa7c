import { mdiCheckboxMarkedCircleOutline } from '@mdi/js';

export const APP_LOOK = { icon: mdiCheckboxMarkedCircleOutline, tone: 'green' };
