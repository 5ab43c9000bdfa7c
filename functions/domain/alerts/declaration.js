export default { records: { alerts: { parties: { recipientId: 'one' }, isPrivate: true } } };
