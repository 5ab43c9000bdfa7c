/** A month's calls and SMS together. A month with none has no record. */
export const totalOf = (usage) => (usage?.call ?? 0) + (usage?.sms ?? 0);
