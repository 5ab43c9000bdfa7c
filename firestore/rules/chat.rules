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

function sharesMediaInConversations(companyId, id, parent, media) {
  return parent.senderId == media.uploaderId && media.url == parent.mediaUrl && isInChat(companyId, id);
}

match /companies/{companyId}/conversations/{conversationId} {
  allow get: if isMember(companyId) && isMyDirectChat(conversationId);
  allow read: if isMember(companyId) && me() in resource.data.memberIds;

  match /messages/{messageId} {
    function hasFitMentions(message) {
      return message.mentionIds.size() <= ${LIMITS.mentions}
        && message.mentionIds.join('').size() <= message.mentionIds.size() * 64
        && message.mentionNames.size() == message.mentionIds.size()
        && message.mentionNames.join('').size() <= ${LIMITS.textLength};
    }

    function hasFitWords(message) {
      return isText(message.body, message.kind == 'text' ? 1 : 0, ${LIMITS.textLength})
        && areTerms(message.terms)
        && hasFitMentions(message);
    }

    function hasFitMedia(message) {
      return (message.kind == 'text' ? message.mediaUrl == null : isMediaUrl(message.mediaUrl))
        && (message.kind == 'voice' ? message.durationS > 0 && message.durationS <= 60 : message.durationS == null);
    }

    // The revision only rises, so a late retry of an edit cannot undo a later one.
    function isEdit(message) {
      return changesOnly(['body', 'terms', 'mentionIds', 'mentionNames', 'revision', 'editedAt'])
        && message.revision is int && message.revision > resource.data.revision
        && message.editedAt == request.time
        && hasFitWords(message);
    }

    function isRecall(message) {
      return changesOnly(['recalled', 'body', 'terms', 'mentionIds', 'mentionNames', 'replyToId', 'mediaUrl', 'durationS'])
        && message.recalled == true
        && message.body == '' && message.terms == [] && message.mentionIds == [] && message.mentionNames == []
        && message.replyToId == null && message.mediaUrl == null && message.durationS == null;
    }

    allow read: if isInChat(companyId, conversationId);
    allow create: if maySendTo(companyId, conversationId)
      && hasExactly(['clientId', 'conversationId', 'senderId', 'kind', 'body', 'terms', 'mentionIds', 'mentionNames', 'replyToId',
        'mediaUrl', 'durationS', 'forwarded', 'recalled', 'revision', 'sentAt'])
      && messageId.matches('[0-9a-f-]{36}')
      && incoming().clientId == messageId
      && incoming().conversationId == conversationId
      && incoming().senderId == me()
      && incoming().sentAt == request.time
      && incoming().recalled == false
      && incoming().revision == 0
      && incoming().forwarded is bool
      && incoming().kind in ['text', 'image', 'voice', 'file']
      && (incoming().replyToId == null || incoming().replyToId.matches('[0-9a-f-]{36}'))
      && hasFitWords(incoming())
      && hasFitMedia(incoming());
    allow update: if isInChat(companyId, conversationId)
      && resource.data.senderId == me()
      && resource.data.kind != 'system'
      && !resource.data.recalled
      && (isRecall(incoming()) || isEdit(incoming()));

    match /reactions/{memberId} {
      allow read: if isInChat(companyId, conversationId);
      allow create, update: if isInChat(companyId, conversationId)
        && memberId == me()
        && hasExactly(['emoji'])
        && (incoming().emoji == null || isText(incoming().emoji, 1, 16))
        && !messageDoc(companyId, conversationId, messageId).recalled;
    }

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
    && changesOnly(['pinned', 'muted', 'markedUnread', 'readAt', 'updatedAt'])
    && incoming().updatedAt == request.time
    && incoming().get('pinned', false) is bool
    && incoming().get('muted', false) is bool
    && incoming().get('markedUnread', false) is bool
    && markerOf(incoming()) <= request.time
    && (resource == null || markerOf(incoming()) >= markerOf(resource.data));
}
