function readsRecordInReports(companyId, record) {
  return record.authorId == me() || record.recipientId == me();
}

function sharesMediaInReports(companyId, id, parent, media) {
  return parent.authorId == media.uploaderId && media.url in parent.imageUrls.concat(parent.voiceUrls) && me() == parent.recipientId;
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
  allow read: if isMember(companyId) && readsRecordInReports(companyId, resource.data);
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
