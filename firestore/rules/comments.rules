function mayReadRecord(companyId, collection, record) {
  return ${readsRecordIn…(companyId, record)};
}

// `at` is the path of a comment, in its parts.
function sharesCommentMedia(companyId, at, media) {
  let comment = get(/databases/$(database)/documents/companies/$(companyId)/$(at[0])/$(at[1])/comments/$(at[3])).data;
  return comment.authorId == media.uploaderId
    && media.url in comment.mediaUrls
    && mayReadRecord(companyId, at[0], companyDoc(companyId, at[0], at[1]));
}

match /companies/{companyId}/{parents}/{parentId}/comments/{commentId} {
  function readsParent() {
    return isMember(companyId) && mayReadRecord(companyId, parents, companyDoc(companyId, parents, parentId));
  }

  function attached() {
    return incoming().get('mediaUrls', []);
  }

  allow read: if readsParent();
  allow create: if readsParent()
    && hasExactly(['parentType', 'parentId', 'authorId', 'text', 'createdAt'].concat(attached().size() > 0 ? ['mediaUrls'] : []))
    && areMediaUrls(attached(), ${LIMITS.recordPhotos})
    && commentId.matches('[0-9a-f-]{36}')
    && incoming().parentType + 's' == parents
    && incoming().parentId == parentId
    && incoming().authorId == me()
    && isText(incoming().text, attached().size() > 0 ? 0 : 1, ${LIMITS.textLength})
    && incoming().createdAt == request.time;
}
