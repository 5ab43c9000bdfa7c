function readsRecordInTasks(companyId, record) {
  return record.creatorId == me() || me() in record.assigneeIds;
}

// A task may pass to an heir, and its attachments go with it.
function sharesMediaInTasks(companyId, id, parent, media) {
  return media.url in parent.mediaUrls && readsRecordInTasks(companyId, parent);
}

function sharesMediaInTaskSeries(companyId, id, parent, media) {
  return media.url in parent.mediaUrls
    && (parent.creatorId == me()
      || (includesMe(companyId, parent.audience) && me() in companyDoc(companyId, 'chains', parent.creatorId).memberIds));
}

function createdTask(companyId, taskId) {
  return companyDoc(companyId, 'tasks', taskId).creatorId == me();
}

function sharesMediaInTaskParts(companyId, id, parent, media) {
  return parent.memberId == media.uploaderId && media.url in parent.mediaUrls && createdTask(companyId, parent.taskId);
}

// It can be opened while it is still in the outbox. Its id is random, and tells nothing.
match /companies/{companyId}/tasks/{taskId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && readsRecordInTasks(companyId, resource.data);
  allow list: if isMember(companyId) && resource.data.assigned[me()] == true;
}

match /companies/{companyId}/taskParts/{partId} {
  allow read: if isMember(companyId) && (resource.data.memberId == me() || createdTask(companyId, resource.data.taskId));
}

match /companies/{companyId}/taskSeries/{seriesId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && resource.data.creatorId == me();
}

match /companies/{companyId}/members/{memberId}/todos/{todoId} {
  function isOwnTodo(todo) {
    return isMember(companyId)
      && memberId == me()
      && isText(todo.text, 0, ${LIMITS.remarkLength})
      && todo.state in ['open', 'done', 'deleted']
      && todo.updatedAt == request.time;
  }

  allow read: if isMember(companyId) && memberId == me();
  allow create: if isOwnTodo(incoming()) && hasExactly(['text', 'state', 'clientId', 'updatedAt']) && isText(incoming().clientId, 1, 64);
  // Without `writeIds`, it would be a late repeat of the creation.
  allow update: if isOwnTodo(incoming()) && changesOnly(['text', 'state', 'updatedAt']) && incoming().writeIds.size() > 0;
}
