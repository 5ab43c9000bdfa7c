import {
  mdiAccountArrowRightOutline,
  mdiCallMerge,
  mdiCheck,
  mdiFlagOutline,
  mdiMapMarkerCheckOutline,
  mdiNoteTextOutline,
  mdiPhoneOutline,
} from '@mdi/js';
import { formatMinutes } from '@muster/domain/attendance/days';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { salesPill } from './salesLook';

/** By kind. `titleOf` gets the entry, and the name of whom it was passed to. */
export const ACTIVITY_LOOKS = {
  note: { icon: mdiNoteTextOutline, tone: 'amber', titleOf: () => t('Note') },
  call: { icon: mdiPhoneOutline, tone: 'blue', titleOf: () => t('Phone call') },
  visit: {
    icon: mdiMapMarkerCheckOutline,
    tone: 'indigo',
    titleOf: ({ at, leftAt }) =>
      t('Visit, {duration}', {
        duration: formatMinutes(Math.ceil(((leftAt ?? at) - at) / MINUTE)),
      }),
  },
  step: { icon: mdiCheck, tone: 'green', titleOf: () => t('Step done') },
  stage: {
    icon: mdiFlagOutline,
    tone: 'slate',
    titleOf: ({ stage }) => t('Stage: {stage}', { stage: salesPill(stage).label }),
  },
  passed: {
    icon: mdiAccountArrowRightOutline,
    tone: 'slate',
    titleOf: (entry, name) => t('Passed to {name}', { name }),
  },
  merged: {
    icon: mdiCallMerge,
    tone: 'slate',
    titleOf: ({ name }) => t('Merged with {name}', { name }),
  },
};
