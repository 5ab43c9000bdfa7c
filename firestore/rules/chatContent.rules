// What a message may hold, whether it is sent now or later.

function messageFields() {
  return ['clientId', 'conversationId', 'threadId', 'inChat', 'senderId', 'kind', 'body', 'terms', 'mentionIds', 'mentionNames',
    'replyToId', 'mediaUrl', 'moreUrls', 'durationS', 'poll', 'card', 'forwarded', 'recalled', 'revision'];
}

function hasFitMentions(message) {
  return message.mentionIds.size() <= ${LIMITS.mentions}
    && message.mentionIds.join('').size() <= message.mentionIds.size() * 64
    && message.mentionNames.size() == message.mentionIds.size()
    && message.mentionNames.join('').size() <= ${LIMITS.textLength};
}

function hasFitWords(message) {
  return isText(message.body, message.kind in ['text', 'poll'] ? 1 : 0, ${LIMITS.textLength})
    && areTerms(message.terms)
    && hasFitMentions(message)
    && (message.kind != 'card' || [message.body, message.terms] == ['', []]);
}

function hasFitMedia(message) {
  return (message.kind in ['image', 'voice', 'file'] ? isMediaUrl(message.mediaUrl) : message.mediaUrl == null)
    && areMediaUrls(message.moreUrls, message.kind == 'image' ? ${LIMITS.attachments} - 1 : 0)
    && (message.kind == 'voice' ? message.durationS > 0 && message.durationS <= 60 : message.durationS == null);
}

function isPoll(poll) {
  return poll.keys().hasOnly(['options', 'allowsMany'])
    && poll.allowsMany is bool
    && poll.options.size() >= 2 && poll.options.size() <= ${LIMITS.pollOptions}
    && poll.options.join('').size() <= poll.options.size() * ${LIMITS.nameLength};
}

// Whoever may not read the record must learn nothing of it.
function isCard(card) {
  return card.keys().hasOnly(['collection', 'id'])
    && card.collection.matches('[a-zA-Z]{1,40}')
    && card.id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
}

// A thread hangs on a message of a group that is itself in none. That message may have been recalled.
function hasFitPlace(companyId, message) {
  return message.threadId == null
    ? message.inChat == true
    : message.inChat is bool
      && message.threadId.matches('[0-9a-f-]{36}')
      && !isMyDirectChat(message.conversationId)
      && messageDoc(companyId, message.conversationId, message.threadId).threadId == null;
}

function isMyNewMessage(companyId, messageId, message) {
  return messageId.matches('[0-9a-f-]{36}')
    && [message.clientId, message.senderId, message.recalled, message.revision] == [messageId, me(), false, 0]
    && message.forwarded is bool
    && message.kind in ['text', 'image', 'voice', 'file', 'poll', 'card']
    && (message.replyToId == null || message.replyToId.matches('[0-9a-f-]{36}'))
    && (message.kind == 'poll' ? isPoll(message.poll) : message.poll == null)
    && (message.kind == 'card' ? isCard(message.card) : message.card == null)
    && hasFitWords(message)
    && hasFitMedia(message)
    && hasFitPlace(companyId, message);
}
