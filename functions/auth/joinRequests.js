// Someone who waits for approval has a document in the company's `joinRequests`, for its admins, and a
// `joinRequest` on their account, for their own screen. That one outlasts a refusal, with `isRefused`.
import { companyRef } from '../platform/database.js';

export const joinRequestRef = (company, uid) => company.collection('joinRequests').doc(uid);

/** Takes any request of this account off its company's list. */
export function dropJoinRequest(writer, { id, joinRequest }) {
  if (joinRequest) writer.delete(joinRequestRef(companyRef(joinRequest.companyId), id));
}
