export const isAbsence = ({ kind }) => kind === 'leave' || kind === 'trip';

/** The leave and trips among approved requests, as the account of a day takes them. */
export const absencesOf = (requests) =>
  requests.filter(isAbsence).map((request) => ({ ...request.fields, kind: request.kind, request }));
