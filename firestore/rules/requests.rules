function readsRecordInRequests(companyId, record) {
  return record.memberId == me() || record.approverId == me() || isAdmin(companyId);
}

function sharesMediaInRequests(companyId, id, parent, media) {
  return parent.memberId == media.uploaderId && media.url in parent.imageUrls && (me() == parent.approverId || isAdmin(companyId));
}

// It can be opened while it is still in the outbox. Its id is random, and tells nothing.
match /companies/{companyId}/requests/{requestId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && readsRecordInRequests(companyId, resource.data);
}
