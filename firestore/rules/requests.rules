function readsRecordInRequests(companyId, record) {
  return record.memberId == me()
    || record.approverId == me()
    || me() in record.deciderIds
    || me() in record.copiedIds
    || record.involved[me()] == true
    || isAdmin(companyId)
    || (record.duty == 'people' && hasDuty(companyId, 'people'))
    || (record.duty == 'finance' && hasDuty(companyId, 'finance'));
}

function sharesMediaInRequests(companyId, id, parent, media) {
  return parent.memberId == media.uploaderId && media.url in parent.mediaUrls && readsRecordInRequests(companyId, parent);
}

// It can be opened while it is still in the outbox. Its id is random, and tells nothing.
match /companies/{companyId}/requests/{requestId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && readsRecordInRequests(companyId, resource.data);
}

match /companies/{companyId}/requestForms/{formId} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/leaveLedgers/{memberId} {
  allow read: if isSelfOrAbove(companyId, 'memberId') || hasDuty(companyId, 'people');
}
