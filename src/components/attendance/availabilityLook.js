import { formatDate } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';

const LOOKS = {
  working: { label: t('At work'), tone: 'green' },
  off: { label: t('Off shift'), tone: 'slate' },
  leave: { label: t('On leave'), tone: 'amber' },
  trip: { label: t('On a trip'), tone: 'indigo' },
};

/** A job title with where its holder is. An absence comes first, in case the line is cut short. */
export function withAvailability(title, availability) {
  const parts = [title, availability && describeAvailability(availability).text];
  return (availability?.endDate ? parts.reverse() : parts).filter(Boolean).join(' · ');
}

/** A pill's `label` and `tone`, and the whole `text`, which says until when. */
export function describeAvailability({ kind, endDate, endHalf }) {
  const { label, tone } = LOOKS[kind];
  if (!endDate) return { label, tone, text: label };

  const values = { kind, date: formatDate(endDate, 'MMMEd') };
  const text =
    endHalf === 'am'
      ? t(
          '{kind, select, leave {On leave until {date}, midday} other {On a trip until {date}, midday}}',
          values,
        )
      : t('{kind, select, leave {On leave until {date}} other {On a trip until {date}}}', values);
  return { label, tone, text };
}
