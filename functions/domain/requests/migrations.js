/** What was filled in for a request of format 1, where a claim had one line and only photos as receipts. */
export function withClaimLines({ imageUrls = [], ...details }) {
  const { kind, fields, amount } = details;
  const renamed = { ...details, mediaUrls: imageUrls };
  if (kind !== 'expense') return renamed;
  const line = { ...fields, amount, foreign: null, mileage: null };
  return { ...renamed, amount: null, fields: { lines: [line], tripId: null } };
}
