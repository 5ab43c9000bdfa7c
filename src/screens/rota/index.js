import { mdiAlarm } from '@mdi/js';
import { mayHaveRota } from '@muster/domain/attendance/schedule';
import { qualifies } from '@muster/domain/duties';
import { usesRota } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { APP_LOOKS } from '../../components/rota/shiftLook';
import { useSwapNeeds } from '../../hooks/rota/useSwaps';
import MyShiftsScreen from './MyShiftsScreen';
import RotaScreen from './RotaScreen';
import ShiftScreen from './ShiftScreen';
import ShiftTypesScreen from './ShiftTypesScreen';
import SwapScreen from './SwapScreen';
import SwapsScreen from './SwapsScreen';
import WeeklyPatternScreen from './WeeklyPatternScreen';

const mayHaveShifts = (me, company) => mayHaveRota(company);

export default {
  order: 55,
  screens: {
    MyShifts: MyShiftsScreen,
    Rota: RotaScreen,
    Shift: ShiftScreen,
    ShiftTypes: ShiftTypesScreen,
    Swap: SwapScreen,
    Swaps: SwapsScreen,
    WeeklyPattern: WeeklyPatternScreen,
  },
  tiles: [
    {
      id: 'shifts',
      name: t('My shifts'),
      ...APP_LOOKS.shifts,
      route: ['MyShifts'],
      innerRoutes: ['Shift', 'Swaps', 'Swap'],
      group: 'time',
      order: 31,
      isFor: (me, company) => usesRota(company),
    },
    {
      id: 'rota',
      name: t('Rota'),
      ...APP_LOOKS.rota,
      route: ['Rota'],
      innerRoutes: ['ShiftTypes', 'WeeklyPattern'],
      group: 'time',
      order: 32,
      isFor: (me, company) => usesRota(company) && qualifies(me, ['manager', 'rota']),
    },
  ],
  useNeeds: useSwapNeeds,
  unsent: { rotaDrafts: () => ({ ...APP_LOOKS.rota, title: t('Change to the rota') }) },
  noticeKinds: {
    shifts: { ...APP_LOOKS.shifts, title: t('Rota and swaps'), isFor: mayHaveShifts },
    shiftReminders: {
      icon: mdiAlarm,
      tone: 'amber',
      title: t('Shift reminders'),
      isFor: mayHaveShifts,
    },
  },
};
