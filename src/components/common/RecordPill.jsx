import { mdiAlertCircleOutline, mdiClockOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import StatusPill from './StatusPill';

const UNSENT = {
  sending: { label: t('Sending'), tone: 'slate', icon: mdiClockOutline },
  failed: { label: t('Failed'), tone: 'red', icon: mdiAlertCircleOutline },
};

/** A record's `status` pill, unless the more pressing news is that it has not been stored. */
export default function RecordPill({ record, status }) {
  const pill = UNSENT[record?.outbox?.status] ?? status;
  return pill ? <StatusPill label={pill.label} tone={pill.tone} icon={pill.icon} /> : null;
}
