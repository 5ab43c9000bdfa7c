match /companies/{companyId}/announcements/{announcementId} {
  allow read: if isMember(companyId);
  allow create: if isAdmin(companyId)
    && hasExactly(['authorId', 'title', 'body', 'terms', 'publishedAt'])
    && announcementId.matches('[0-9a-f-]{36}')
    && incoming().authorId == me()
    && isText(incoming().title, 1, ${LIMITS.titleLength})
    && isText(incoming().body, 1, ${LIMITS.textLength})
    && areTerms(incoming().terms)
    && incoming().publishedAt == request.time;

  match /readers/{all} {
    allow get: if isAdmin(companyId);
  }
}

match /companies/{companyId}/members/{memberId}/announcementsRead/{announcementId} {
  allow read: if isMember(companyId) && memberId == me();
}
