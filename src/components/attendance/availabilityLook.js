import { formatDate } from '@muster/domain/calendar';

const LOOKS = {
  working: { label: 'At work', tone: 'green' },
  off: { label: 'Off shift', tone: 'slate' },
  leave: { label: 'On leave', tone: 'amber' },
  trip: { label: 'On a trip', tone: 'indigo' },
};

/** A job title with where its holder is. An absence comes first, in case the line is cut short. */
export function withAvailability(title, availability) {
  const parts = [title, availability && describeAvailability(availability).text];
  return (availability?.endDate ? parts.reverse() : parts).filter(Boolean).join(' · ');
}

/** A pill's `label` and `tone`, and the whole `text`, which says until when. */
export function describeAvailability({ kind, endDate, endHalf }) {
  const { label, tone } = LOOKS[kind];
  const until =
    endDate && ` until ${formatDate(endDate, 'EEE d MMM')}${endHalf === 'am' ? ', midday' : ''}`;
  return { label, tone, text: label + (until ?? '') };
}
