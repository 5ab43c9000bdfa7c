export const companyPath = (companyId, ...segments) =>
  ['companies', companyId, ...segments].join('/');
