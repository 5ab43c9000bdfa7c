function readsRecordInRequests(companyId, record) {
  return record.memberId == me()
    || record.approverId == me()
    || isAdmin(companyId)
    || (record.kind in ['leave', 'shorterLeave'] && hasDuty(companyId, 'people'))
    || (record.kind in ['expense', 'trip', 'shorterTrip'] && hasDuty(companyId, 'finance'));
}

function sharesMediaInRequests(companyId, id, parent, media) {
  return parent.memberId == media.uploaderId && media.url in parent.imageUrls && readsRecordInRequests(companyId, parent);
}

// It can be opened while it is still in the outbox. Its id is random, and tells nothing.
match /companies/{companyId}/requests/{requestId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && readsRecordInRequests(companyId, resource.data);
}
