function mayReadRecord(companyId, collection, record) {
  return ${readsRecordIn…(companyId, record)};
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
