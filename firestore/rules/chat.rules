// A direct chat's id is its two members' ids in order, so it needs no look-up. The same id twice is
// that member's notes.
function isMyDirectChat(conversationId) {
  let pair = conversationId.split('_');
  return pair.size() == 2 && pair[0] <= pair[1] && me() in pair && pair.join('_') == conversationId;
}

function chatDoc(companyId, conversationId) {
  return companyDoc(companyId, 'conversations', conversationId);
}

function messageDoc(companyId, conversationId, messageId) {
  return get(/databases/$(database)/documents/companies/$(companyId)/conversations/$(conversationId)/messages/$(messageId)).data;
}

function isInChat(companyId, conversationId) {
  return isMember(companyId)
    && (isMyDirectChat(conversationId) || me() in chatDoc(companyId, conversationId).memberIds);
}

function mayAddPeopleTo(companyId, conversationId) {
  return isInChat(companyId, conversationId)
    && (!chatDoc(companyId, conversationId).get('onlyOwnersChange', false) || me() in chatDoc(companyId, conversationId).ownerIds);
}

function mayPostInGroup(companyId, group) {
  return !group.get('isClosed', false)
    && (!group.get('onlyOwnersPost', false) || me() in group.ownerIds
      || (group.audienceKey != null && companyDoc(companyId, 'members', me()).role == 'admin'));
}

function maySendTo(companyId, conversationId) {
  return isInChat(companyId, conversationId)
    && (isMyDirectChat(conversationId)
      ? companyDoc(companyId, 'members', conversationId.split('_').removeAll([me()]).concat([me()])[0]).active
      : mayPostInGroup(companyId, chatDoc(companyId, conversationId)));
}

// An admin can move anyone, so a managed chat opens only what was sent since the member last joined it.
function seesWholeHistory(companyId, conversationId) {
  return isMyDirectChat(conversationId)
    || chatDoc(companyId, conversationId).get('audienceKey', null) in [null, 'everyone']
    || !(me() in chatDoc(companyId, conversationId).joinedAt);
}

function cameSinceIJoined(companyId, conversationId, message) {
  return message.sentAt >= chatDoc(companyId, conversationId).joinedAt.get(me(), timestamp.value(0));
}

function mayReadMessageAt(companyId, conversationId, messageId) {
  return isInChat(companyId, conversationId)
    && (seesWholeHistory(companyId, conversationId)
      || cameSinceIJoined(companyId, conversationId, messageDoc(companyId, conversationId, messageId)));
}

// The parent is a message or, for its photo, the group itself.
function sharesMediaInConversations(companyId, id, parent, media) {
  return isInChat(companyId, id)
    && ('memberIds' in parent
      ? media.url == parent.photoUrl
      : parent.senderId == media.uploaderId
        && (media.url == parent.mediaUrl || media.url in parent.moreUrls)
        && (seesWholeHistory(companyId, id) || cameSinceIJoined(companyId, id, parent)));
}

match /companies/{companyId}/conversations/{conversationId} {
  allow get: if isMember(companyId) && isMyDirectChat(conversationId);
  allow read: if isMember(companyId) && me() in resource.data.memberIds;

  match /typing/{memberId} {
    allow get: if isMember(companyId) && isMyDirectChat(conversationId);
    allow create, update: if isMember(companyId)
      && isMyDirectChat(conversationId)
      && memberId == me()
      && hasExactly(['typedAt'])
      && incoming().typedAt == request.time;
  }

  match /messages/{messageId} {
    function theMessage() {
      return messageDoc(companyId, conversationId, messageId);
    }

    // The revision only rises, so a late retry of an edit cannot undo a later one.
    function isEdit(message) {
      return changesOnly(['body', 'terms', 'mentionIds', 'mentionNames', 'revision', 'editedAt'])
        && message.revision is int && message.revision > resource.data.revision
        && message.editedAt == request.time
        && message.kind != 'poll'
        && hasFitWords(message)
        && (isMyDirectChat(conversationId) || mayPostInGroup(companyId, chatDoc(companyId, conversationId)));
    }

    function isRecall(message) {
      return message.recalled == true
        && changesOnly(['recalled', 'body', 'terms', 'mentionIds', 'mentionNames', 'replyToId', 'mediaUrl', 'moreUrls',
          'durationS', 'poll', 'card'])
        && [message.body, message.terms, message.mentionIds, message.mentionNames, message.moreUrls] == ['', [], [], [], []]
        && [message.replyToId, message.mediaUrl, message.durationS, message.poll, message.card].hasOnly([null]);
    }

    allow get: if resource == null && isInChat(companyId, conversationId);
    allow read: if isInChat(companyId, conversationId)
      && (seesWholeHistory(companyId, conversationId) || cameSinceIJoined(companyId, conversationId, resource.data));
    allow create: if maySendTo(companyId, conversationId)
      && hasExactly(messageFields().concat(['sentAt']))
      && incoming().conversationId == conversationId
      && incoming().sentAt == request.time
      && isMyNewMessage(companyId, messageId, incoming());
    allow update: if isInChat(companyId, conversationId)
      && resource.data.senderId == me()
      && resource.data.kind != 'system'
      && !resource.data.recalled
      && (isRecall(incoming()) || isEdit(incoming()));

    match /reactions/{memberId} {
      allow read: if mayReadMessageAt(companyId, conversationId, messageId);
      allow create, update: if mayReadMessageAt(companyId, conversationId, messageId)
        && memberId == me()
        && hasExactly(['emoji'])
        && (incoming().emoji == null || incoming().emoji.matches('[^A-Za-z ]{1,16}'))
        && !theMessage().recalled;
    }

    match /votes/{memberId} {
      function fitsPoll(choices, poll) {
        return choices.hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9][0:poll.options.size()])
          && choices.size() <= (poll.allowsMany ? choices.toSet().size() : 1);
      }

      allow get: if isInChat(companyId, conversationId) && memberId == me();
      allow create, update: if mayReadMessageAt(companyId, conversationId, messageId)
        && memberId == me()
        && hasExactly(['choices'])
        && fitsPoll(incoming().choices, theMessage().poll);
    }

    match /receipts/{memberId} {
      allow read: if mayReadMessageAt(companyId, conversationId, messageId);
      allow create: if isInChat(companyId, conversationId)
        && memberId == me()
        && hasExactly(['messageId', 'memberId', 'readAt'])
        && incoming().messageId == messageId
        && incoming().memberId == memberId
        && incoming().readAt == request.time
        && theMessage().senderId != me()
        && (isMyDirectChat(conversationId) || cameSinceIJoined(companyId, conversationId, theMessage()));
    }
  }
}
