/** An unsent request now tells the server the currency that its amount was typed in. */
export const requestCurrencyMigration = {
  format: 2,
  shelf: 'outbox',
  change(item) {
    const { call, fields } = item;
    if (call?.name !== 'requests.submit') return item;
    return { ...item, call: { ...call, input: { ...call.input, currency: fields.currency } } };
  },
};
