import { isPlanned, placedBy } from '@muster/domain/attendance/schedule';
import { formatDateTitle } from '@muster/domain/calendar';
import { isAnswerable, OFFER_OUTCOMES } from '@muster/domain/cover/cover';
import { workplaceNamed, workplaceOf } from '@muster/domain/directory/workplaces';
import { formatShift, slotWords } from '@muster/domain/rota/slots';
import { inHours } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { fetchDutiesAhead } from '../attendance/availability.js';
import { fetchRow } from '../platform/database.js';
import { answerOffer, saveWishes } from './answers.js';
import { offerRef } from './records.js';

// Loaded when asked for, since every function's cold start would pay for 3 MB of icons.
const loadIcons = () => import('@mdi/js');

const offer = {
  async open({ company, companyRow, caller, subjectId }) {
    const own = await fetchRow(offerRef(company, subjectId, caller.id));
    if (!own || own.endAt <= Date.now()) return null;
    const no = own.status === 'offered' && { no: t('No, I cannot') };
    const icons = await loadIcons();
    return {
      icon: icons.mdiCalendarAlert,
      title: t('Extra shift'),
      rows: [
        {
          icon: icons.mdiCalendarClockOutline,
          title: formatDateTitle(own.date, 'MMMEd'),
          detail: slotWords(own.slot),
        },
        {
          icon: icons.mdiMapMarkerOutline,
          title: workplaceNamed(own.workplaceId, companyRow).officeName,
        },
        {
          icon: icons.mdiClockOutline,
          title: t('{hours, number} h that week with it', { hours: inHours(own.minutes) }),
          detail: t('No overtime'),
        },
      ],
      outcome: OFFER_OUTCOMES[own.status],
      ...(isAnswerable(own) && {
        title: t('Can you cover a shift?'),
        hint: t('The first to say yes gets the shift.'),
        choices: { yes: t('Yes, I will take it'), ...no },
      }),
    };
  },
  answer: (call, choice) =>
    answerOffer.run({ ...call, input: { coverId: call.subjectId, isYes: choice === 'yes' } }),
};

const shifts = {
  async open({ company, companyRow, caller }) {
    const coming = (await fetchDutiesAhead(company, caller, Date.now())).filter(isPlanned);
    const icons = await loadIcons();
    return {
      title: t('My shifts'),
      hint: coming.length > 0 ? caller.name : t('No shifts are planned for you'),
      rows: coming.map((shift) => ({
        icon: icons.mdiCalendarClockOutline,
        title: formatShift(shift.date, shift),
        detail: workplaceOf(placedBy(shift, caller), companyRow).officeName,
      })),
      ...(caller.wantsExtraShifts
        ? {
            outcome: t('You may be texted or called about extra shifts at any hour.'),
            choices: { off: t('Stop offering me extra shifts') },
          }
        : { choices: { on: t('Offer me extra shifts') } }),
    };
  },
  answer: (call, choice) =>
    saveWishes.run({ ...call, input: { wantsExtraShifts: choice === 'on' } }),
};

export default { offer, shifts };
