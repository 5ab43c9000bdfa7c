/**
 * An outbox item that changes what is pushed to its member, with the stamp by which the server finds
 * such changes without reading everyone.
 */
export const asPushChange = (item) => ({
  ...item,
  fields: { ...item.fields, companyId: item.path.split('/')[1] },
  serverTimes: [...(item.serverTimes ?? []), 'pushChangedAt'],
});
