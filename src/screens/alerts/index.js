import { mdiAlarmLightOutline, mdiPhoneAlertOutline } from '@mdi/js';
import { rollCallPlacesOf } from '@muster/domain/alerts/rollCall';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import AlertBanner from '../../components/alerts/AlertBanner';
import { isStored } from '../../services/outbox/pendingRows';
import AlertsScreen from './AlertsScreen';
import AlertUsageScreen from './AlertUsageScreen';
import NewRollCallScreen from './NewRollCallScreen';
import RollCallScreen from './RollCallScreen';
import RollCallsScreen from './RollCallsScreen';
import SentAlertScreen from './SentAlertScreen';
import UrgentSendScreen from './UrgentSendScreen';

const ALERT = { icon: mdiPhoneAlertOutline, tone: 'red' };
const ROLL_CALL = { icon: mdiAlarmLightOutline, tone: 'red' };

export default {
  order: 2,
  screens: {
    Alerts: AlertsScreen,
    AlertUsage: AlertUsageScreen,
    NewRollCall: NewRollCallScreen,
    RollCall: RollCallScreen,
    RollCalls: RollCallsScreen,
    SentAlert: SentAlertScreen,
    UrgentSend: UrgentSendScreen,
  },
  tiles: [
    {
      id: 'alerts',
      name: t('Urgent alerts'),
      ...ALERT,
      route: ['Alerts'],
      group: 'urgent',
      order: 130,
      isEssential: true,
    },
    {
      id: 'rollCalls',
      name: t('Roll-call'),
      ...ROLL_CALL,
      route: ['RollCalls'],
      group: 'urgent',
      order: 140,
      isFor: (me, company) => hasRole(me, 'manager') && rollCallPlacesOf(me, company).length > 0,
    },
  ],
  noticeKinds: {
    alerts: {
      ...ALERT,
      title: t('Urgent alerts'),
      subtitle: t('Calls, SMS and the banner always reach you'),
    },
    rollCalls: ROLL_CALL,
  },
  unsent: { alerts: () => ({ ...ROLL_CALL, title: t('Answer to a roll-call') }) },
  messageOffers: {
    ...ALERT,
    title: t('Send as urgent'),
    route: 'UrgentSend',
    chasesReaders: true,
    isFor: (me, message) =>
      hasRole(me, 'manager') &&
      ['text', 'voice'].includes(message.kind) &&
      !message.recalled &&
      isStored(message),
  },
  Background: AlertBanner,
};
