function readsAnnouncement(companyId, announcement) {
  return includesMe(companyId, announcement.audience) || isAdmin(companyId);
}

function sharesMediaInAnnouncements(companyId, id, parent, media) {
  return media.url in parent.mediaUrls && readsAnnouncement(companyId, parent);
}

match /companies/{companyId}/announcements/{announcementId} {
  function managesIt() {
    return isAdmin(companyId)
      || (isMember(companyId) && companyDoc(companyId, 'announcements', announcementId).authorId == me());
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if readsAnnouncement(companyId, resource.data);

  match /readers/{readerId} {
    allow read: if managesIt();
  }

  match /rolls/{all} {
    allow get: if managesIt();
  }
}

match /companies/{companyId}/members/{memberId}/announcementsRead/{announcementId} {
  allow read: if isMember(companyId) && memberId == me();
}
