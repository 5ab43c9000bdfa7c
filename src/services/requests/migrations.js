import { withClaimLines } from '@muster/domain/requests/migrations';
import { summarised } from '@muster/domain/requests/request';

/** A claim now has lines, and an unsent request tells the server the currency that it was typed in. */
export const requestMigrations = [
  {
    format: 2,
    shelf: 'outbox',
    change(item) {
      const { call, fields } = item;
      if (call?.name !== 'requests.submit') return item;
      const input = { ...withClaimLines(call.input), currency: fields.currency };
      return { ...item, fields: summarised(withClaimLines(fields), {}), call: { ...call, input } };
    },
  },
  {
    format: 2,
    shelf: 'drafts',
    change: (draft, key) =>
      key.startsWith('request/') ? { ...draft, changes: withClaimLines(draft.changes) } : draft,
  },
];
