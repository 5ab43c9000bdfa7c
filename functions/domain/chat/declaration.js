export default { records: { conversations: { parties: { memberIds: 'many' }, isPrivate: true } } };
