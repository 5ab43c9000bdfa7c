const WHOLE_FORM = /^(new-|punch-note|(task|request|report|comment|leads|customers|orders)\/)/;

/** It held the whole task, and so may replace only the revision that it was made from. */
function asTaskEdit({ call, fields: { revision, ...shown }, ...item }) {
  const { revision: sent, ...input } = call.input;
  const { creatorId, status, ...changes } = shown;
  const kind =
    revision > 1
      ? { fields: changes, merge: true, seen: { revision: revision - 1 } }
      : { fields: shown };
  return { ...item, ...kind, call: { ...call, input } };
}

export const editMigrations = [
  {
    format: 2,
    shelf: 'outbox',
    change(item) {
      // It does not say which version was seen. The report is marked again when it is next opened.
      if (item.call?.name === 'reports.markRead') return null;
      return item.call?.name === 'tasks.save' ? asTaskEdit(item) : item;
    },
  },
  {
    format: 2,
    shelf: 'drafts',
    change: (draft, key) => (WHOLE_FORM.test(key) ? { changes: draft, seen: {} } : draft),
  },
];
