function readsHandoverNote(companyId, note) {
  return note.workplaceId == workplaceIdOf(readerOf(companyId))
    || note.authorId == me()
    || note.authorId in companyDoc(companyId, 'chains', me()).memberIds;
}

function sharesMediaInHandoverNotes(companyId, id, parent, media) {
  return parent.authorId == media.uploaderId
    && media.url in parent.imageUrls.concat(parent.voiceUrls)
    && readsHandoverNote(companyId, parent);
}

match /companies/{companyId}/handoverNotes/{noteId} {
  function isOwnNote(note) {
    return isMember(companyId)
      && note.authorId == me()
      && isText(note.text, 0, ${LIMITS.textLength})
      && areMediaUrls(note.imageUrls, ${LIMITS.recordPhotos})
      && areMediaUrls(note.voiceUrls, ${LIMITS.reportClips});
  }

  allow read: if isMember(companyId) && readsHandoverNote(companyId, resource.data);
  allow create: if isOwnNote(incoming())
    && hasExactly(['authorId', 'workplaceId', 'text', 'imageUrls', 'voiceUrls', 'clientId', 'revision', 'createdAt', 'updatedAt'])
    && incoming().workplaceId == workplaceIdOf(readerOf(companyId))
    && isFirstRevision();
  allow update: if isOwnNote(incoming())
    && changesOnly(['text', 'imageUrls', 'voiceUrls', 'revision', 'updatedAt'])
    && isLaterRevision();
}
