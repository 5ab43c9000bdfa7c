import { formatCount, plural } from '@muster/domain/text';

/** "12 new, 3 changed, 2 new departments". */
export const describeCounts = ({ added, updated, unchanged, skipped, departments }) =>
  [
    added > 0 && `${formatCount(added)} new`,
    updated > 0 && `${formatCount(updated)} changed`,
    unchanged > 0 && `${formatCount(unchanged)} unchanged`,
    skipped > 0 && `${formatCount(skipped)} skipped`,
    departments > 0 && plural(departments, 'new department'),
  ]
    .filter(Boolean)
    .join(', ');
