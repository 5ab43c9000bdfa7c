// `record` is a document of reports, tasks or requests.
function mayReadRecord(companyId, collection, record) {
  return (collection == 'reports' && (record.authorId == me() || record.recipientId == me()))
    || (collection == 'tasks' && (record.creatorId == me() || me() in record.assigneeIds))
    || (collection == 'requests' && (record.memberId == me() || record.approverId == me() || isAdmin(companyId)));
}

match /companies/{companyId}/reports/{reportId} {
  function startsItsPeriod(report) {
    let parts = report.periodStart.split('-');
    let day = timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
    return report.periodStart.matches('2[0-9]{3}-[0-9]{2}-[0-9]{2}')
      && [day.month(), day.day()] == [int(parts[1]), int(parts[2])]
      && (report.type == 'daily'
        || (report.type == 'weekly' && day.dayOfWeek() == 1)
        || (report.type == 'monthly' && day.day() == 1));
  }

  function isSubmission(report) {
    return report.authorId == me()
      && report.recipientId != me()
      && companyDoc(companyId, 'members', report.recipientId).active
      && isText(report.text, 0, ${LIMITS.textLength})
      && areTerms(report.terms)
      && areMediaUrls(report.imageUrls, ${LIMITS.recordPhotos})
      && areMediaUrls(report.voiceUrls, ${LIMITS.reportClips});
  }

  allow get: if isMember(companyId) && reportId.split('_')[0] == me();
  allow read: if isMember(companyId) && mayReadRecord(companyId, 'reports', resource.data);
  allow create: if isMember(companyId)
    && hasExactly(['clientId', 'authorId', 'recipientId', 'type', 'periodStart', 'text', 'terms', 'imageUrls', 'voiceUrls', 'revision', 'readAt', 'createdAt', 'updatedAt'])
    && isSubmission(incoming())
    && reportId == [me(), incoming().type, incoming().periodStart].join('_')
    && startsItsPeriod(incoming())
    && isFirstRevision()
    && incoming().readAt == null;
  allow update: if isMember(companyId)
    && resource.data.authorId == me()
    && changesOnly(['recipientId', 'text', 'terms', 'imageUrls', 'voiceUrls', 'revision', 'updatedAt'])
    && isSubmission(incoming())
    && resource.data.readAt == null
    && isLaterRevision();
}

// A task or request can be opened while it is still in the outbox. Its id is random, and tells nothing.
match /companies/{companyId}/tasks/{taskId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && mayReadRecord(companyId, 'tasks', resource.data);
  allow list: if isMember(companyId) && resource.data.assigned[me()] == true;
}

match /companies/{companyId}/requests/{requestId} {
  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && mayReadRecord(companyId, 'requests', resource.data);
}

match /companies/{companyId}/{parents}/{parentId}/comments/{commentId} {
  function readsParent() {
    return isMember(companyId) && mayReadRecord(companyId, parents, companyDoc(companyId, parents, parentId));
  }

  allow read: if readsParent();
  allow create: if readsParent()
    && hasExactly(['parentType', 'parentId', 'authorId', 'text', 'createdAt'])
    && commentId.matches('[0-9a-f-]{36}')
    && incoming().parentType + 's' == parents
    && incoming().parentId == parentId
    && incoming().authorId == me()
    && isText(incoming().text, 1, ${LIMITS.textLength})
    && incoming().createdAt == request.time;
}
