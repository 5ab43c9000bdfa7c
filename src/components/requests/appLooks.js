import {
  mdiAirplane,
  mdiBeach,
  mdiCalendarMinusOutline,
  mdiFormSelect,
  mdiReceiptTextOutline,
  mdiStamper,
} from '@mdi/js';
import { APP_LOOKS as ATTENDANCE_LOOKS } from '../attendance/appLooks';

export const APP_LOOKS = {
  approvals: { icon: mdiStamper, tone: 'indigo' },
  leave: { icon: mdiBeach, tone: 'violet' },
  expense: { icon: mdiReceiptTextOutline, tone: 'rose' },
  trip: { icon: mdiAirplane, tone: 'indigo' },
  form: { icon: mdiFormSelect, tone: 'blue' },
  shorterLeave: { icon: mdiCalendarMinusOutline, tone: 'violet' },
  shorterTrip: { icon: mdiCalendarMinusOutline, tone: 'indigo' },
  correction: ATTENDANCE_LOOKS.correction,
};
