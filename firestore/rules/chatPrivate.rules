// What a member keeps of their chats, and nobody else reads.

function markerOf(state) {
  return state.get('readAt', timestamp.value(0));
}

function keepsMarkerRising() {
  return markerOf(incoming()) <= request.time && (resource == null || markerOf(incoming()) >= markerOf(resource.data));
}

match /companies/{companyId}/members/{memberId}/chatStates/{conversationId} {
  allow read: if isMember(companyId) && memberId == me();
  allow create, update: if isMember(companyId)
    && memberId == me()
    && changesOnly(['pinned', 'markedUnread', 'archivedAt', 'readAt', 'updatedAt']
      .concat(stampsPushChange(companyId) ? ['muted', 'companyId', 'pushChangedAt'] : []))
    && incoming().updatedAt == request.time
    && incoming().get('pinned', false) is bool
    && incoming().get('muted', false) is bool
    && incoming().get('markedUnread', false) is bool
    && (incoming().get('archivedAt', null) == null || isTime(incoming().archivedAt))
    && keepsMarkerRising();
}

match /companies/{companyId}/conversations/{conversationId}/messages/{threadId}/threadStates/{memberId} {
  allow get: if isInChat(companyId, conversationId) && memberId == me();
  allow create, update: if isInChat(companyId, conversationId)
    && memberId == me()
    && changesOnly(['follows', 'readAt', 'updatedAt'])
    && incoming().updatedAt == request.time
    && incoming().get('follows', false) is bool
    && keepsMarkerRising();
}

match /companies/{companyId}/unreadReplies/{replyId} {
  allow list: if isMember(companyId) && resource.data.memberId == me();
}

match /companies/{companyId}/members/{memberId}/savedMessages/{messageId} {
  allow read: if isMember(companyId) && memberId == me();
  allow create, update: if isMember(companyId)
    && memberId == me()
    && hasExactly(['conversationId', 'isSaved', 'remindAt', 'savedAt'])
    && incoming().conversationId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
    && incoming().isSaved is bool
    && (incoming().remindAt == null || isTime(incoming().remindAt))
    && incoming().savedAt == request.time;
}

match /companies/{companyId}/scheduledMessages/{messageId} {
  // The server makes a path of the id. The emulator's look-ups refuse a slash too, so no test needs this one.
  function mayScheduleIn(conversationId) {
    return conversationId.matches('[^/]+') && maySendTo(companyId, conversationId);
  }

  function hasFitTiming(message) {
    return isTime(message.dueAt)
      && (message.awaitsShift == false || (message.awaitsShift == true && isMyDirectChat(message.conversationId)));
  }

  allow get: if resource == null && isMember(companyId);
  allow read: if isMember(companyId) && resource.data.senderId == me();
  allow create: if mayScheduleIn(incoming().conversationId)
    && hasExactly(messageFields().concat(['dueAt', 'awaitsShift', 'status']))
    && incoming().status == 'waiting'
    && hasFitTiming(incoming())
    && isMyNewMessage(companyId, messageId, incoming());
  allow update: if isMember(companyId)
    && resource.data.senderId == me()
    && resource.data.status in ['waiting', 'refused']
    && changesOnly(['body', 'terms', 'mentionIds', 'mentionNames', 'dueAt', 'awaitsShift', 'status', 'revision'])
    && incoming().revision is int && incoming().revision > resource.data.revision
    && incoming().status in ['waiting', 'cancelled']
    && hasFitTiming(incoming())
    && hasFitWords(incoming());
}
