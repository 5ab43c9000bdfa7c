import { mdiClipboardTextClockOutline } from '@mdi/js';
import { usesRota } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { useAfterPunch, useNotes } from '../../hooks/briefing/useBriefing';
import BriefingScreen from './BriefingScreen';
import ShiftEndScreen from './ShiftEndScreen';

const APP_LOOK = { icon: mdiClipboardTextClockOutline, tone: 'amber' };

/** So that the notes are on the device before it reaches a gate with no signal. */
function KeepNotes() {
  useNotes();
  return null;
}

export default {
  order: 56,
  screens: { Briefing: BriefingScreen, ShiftEnd: ShiftEndScreen },
  tiles: {
    id: 'briefing',
    name: t('Briefing'),
    ...APP_LOOK,
    route: ['Briefing'],
    innerRoutes: ['ShiftEnd'],
    group: 'time',
    order: 31,
    isFor: (me, company) => usesRota(company),
  },
  unsent: {
    handoverNotes: ({ fields }) => ({
      ...APP_LOOK,
      title: t('For the next shift'),
      texts: [fields.text],
    }),
  },
  useAfterPunch,
  Background: KeepNotes,
};
