import { mdiTextBoxEditOutline } from '@mdi/js';

export const APP_LOOK = { icon: mdiTextBoxEditOutline, tone: 'blue' };
