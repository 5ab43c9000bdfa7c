import { mdiBullhornOutline } from '@mdi/js';

export const APP_LOOK = { icon: mdiBullhornOutline, tone: 'amber' };
