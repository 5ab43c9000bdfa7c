function readsRecordInTasks(companyId, record) {
  return record.creatorId == me() || me() in record.assigneeIds;
}

// It can be opened while it is still in the outbox. Its id is random, and tells nothing.
match /companies/{companyId}/tasks/{taskId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && readsRecordInTasks(companyId, resource.data);
  allow list: if isMember(companyId) && resource.data.assigned[me()] == true;
}
