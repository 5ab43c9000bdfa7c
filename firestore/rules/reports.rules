function readsRecordInReports(companyId, record) {
  return record.authorId == me() || record.recipientId == me() || me() in record.readerIds;
}

function sharesMediaInReports(companyId, id, parent, media) {
  return parent.authorId == media.uploaderId && media.url in parent.imageUrls.concat(parent.voiceUrls).concat(parent.mediaUrls) && me() in parent.readerIds;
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

  function isByTemplate(report) {
    return report.form == get(/databases/$(database)/documents/companies/$(companyId)/reportTemplates/$(report.form.id)/versions/$(string(report.form.version))).data
      && report.readerIds.hasAll(report.form.readerIds);
  }

  function isSubmission(report) {
    return report.recipientId != me()
      && companyDoc(companyId, 'members', report.recipientId).active
      && report.recipientId in report.readerIds
      && report.readerIds.size() <= 2 * ${LIMITS.copiedPeople} + 1
      && report.readerIds.join(' ').matches('([A-Za-z0-9_-]{1,200} ?)+')
      && report.readers.keys().hasOnly(report.readerIds)
      && (report.form == null || isByTemplate(report))
      && report.answers.keys().size() <= ${LIMITS.formFields}
      && areMediaUrls(report.mediaUrls, ${LIMITS.formFields} * ${LIMITS.recordPhotos})
      && isText(report.text, 0, ${LIMITS.textLength})
      && areTerms(report.terms)
      && areMediaUrls(report.imageUrls, ${LIMITS.recordPhotos})
      && areMediaUrls(report.voiceUrls, ${LIMITS.reportClips});
  }

  allow get: if isMember(companyId) && reportId.split('_')[0] == me();
  allow read: if isMember(companyId) && readsRecordInReports(companyId, resource.data);
  allow list: if isMember(companyId) && resource.data.readers[me()] == true;
  allow create: if isMember(companyId)
    && hasExactly(['clientId', 'authorId', 'recipientId', 'type', 'periodStart', 'readerIds', 'readers', 'form', 'answers', 'mediaUrls', 'text', 'terms', 'imageUrls', 'voiceUrls', 'revision', 'readAt', 'createdAt', 'updatedAt'])
    && incoming().authorId == me()
    && isSubmission(incoming())
    && reportId == [me(), incoming().type, incoming().periodStart].join('_')
    && startsItsPeriod(incoming())
    && isFirstRevision()
    && incoming().readAt == null;
  allow update: if isMember(companyId)
    && resource.data.authorId == me()
    && changesOnly(['recipientId', 'readerIds', 'readers', 'answers', 'mediaUrls', 'text', 'terms', 'imageUrls', 'voiceUrls', 'revision', 'updatedAt'])
    && isSubmission(incoming())
    && resource.data.readAt == null
    && isLaterRevision();
}

match /companies/{companyId}/reportTemplates/{templateId} {
  allow read: if isMember(companyId);
}
