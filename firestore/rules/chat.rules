// A direct chat's id is its two members' ids in order, so it needs no look-up.
function isMyDirectChat(conversationId) {
  let pair = conversationId.split('_');
  return pair.size() == 2 && pair[0] < pair[1] && me() in pair && pair.join('_') == conversationId;
}

function isInChat(companyId, conversationId) {
  return isMember(companyId)
    && (isMyDirectChat(conversationId)
      || me() in companyDoc(companyId, 'conversations', conversationId).memberIds);
}

function maySendTo(companyId, conversationId) {
  return isInChat(companyId, conversationId)
    && (!isMyDirectChat(conversationId)
      || companyDoc(companyId, 'members', conversationId.split('_').removeAll([me()])[0]).active);
}

function messageDoc(companyId, conversationId, messageId) {
  return get(/databases/$(database)/documents/companies/$(companyId)/conversations/$(conversationId)/messages/$(messageId)).data;
}

function isInAudience(companyId, conversationId, messageId) {
  let message = messageDoc(companyId, conversationId, messageId);
  return message.senderId != me()
    && (isMyDirectChat(conversationId)
      || companyDoc(companyId, 'conversations', conversationId).joinedAt.get(me(), message.sentAt) <= message.sentAt);
}

match /companies/{companyId}/conversations/{conversationId} {
  allow get: if isMember(companyId) && isMyDirectChat(conversationId);
  allow read: if isMember(companyId) && me() in resource.data.memberIds;

  match /messages/{messageId} {
    allow read: if isInChat(companyId, conversationId);
    allow create: if maySendTo(companyId, conversationId)
      && hasExactly(['clientId', 'conversationId', 'senderId', 'kind', 'body', 'mediaUrl', 'durationS', 'recalled', 'sentAt'])
      && messageId.matches('[0-9a-f-]{36}')
      && incoming().clientId == messageId
      && incoming().conversationId == conversationId
      && incoming().senderId == me()
      && incoming().sentAt == request.time
      && incoming().recalled == false
      && incoming().kind == 'text'
      && isText(incoming().body, 1, ${LIMITS.textLength})
      && incoming().mediaUrl == null
      && incoming().durationS == null;

    match /receipts/{memberId} {
      allow read: if isInChat(companyId, conversationId);
      allow create: if isInChat(companyId, conversationId)
        && memberId == me()
        && hasExactly(['messageId', 'memberId', 'readAt'])
        && incoming().messageId == messageId
        && incoming().memberId == memberId
        && incoming().readAt == request.time
        && isInAudience(companyId, conversationId, messageId);
    }
  }
}

match /companies/{companyId}/members/{memberId}/chatStates/{conversationId} {
  function markerOf(state) {
    return state.get('readAt', timestamp.value(0));
  }

  allow read: if isMember(companyId) && memberId == me();
  allow create, update: if isMember(companyId)
    && memberId == me()
    && changesOnly(['pinned', 'readAt', 'updatedAt'])
    && incoming().updatedAt == request.time
    && incoming().get('pinned', false) is bool
    && markerOf(incoming()) <= request.time
    && (resource == null || markerOf(incoming()) >= markerOf(resource.data));
}
