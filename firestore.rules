// Written by `npm run rules` from firestore/rules/. Edit the files there.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // A list passes if it asks for `audience` with array-contains-any of the member's own keys.
    function includesMe(companyId, audience) {
      return isMember(companyId) && audience.hasAny(companyDoc(companyId, 'placements', me()).keys);
    }

    // For the member whom a document's `field` names, their managers at every level, and admins.
    function isSelfOrAbove(companyId, field) {
      return isMember(companyId)
        && (isAdmin(companyId) || resource.data[field] == me() || manages(companyId, resource.data[field]));
    }

    // A duty is on the live member document alone, so giving and taking it hold at once.
    // A request may evaluate 1,000 expressions, so this asks `isMember` only once.
    function hasDuty(companyId, duty) {
      return isMember(companyId) && doesWorkOf(companyDoc(companyId, 'members', me()), duty);
    }

    function doesWorkOf(member, duty) {
      return duty in member.duties || (member.role == 'admin' && request.auth.token.role == 'admin');
    }

    // A record that its owner can edit counts its revisions, so that a late retry never undoes an edit.

    function isFirstRevision() {
      return incoming().revision == 1
        && isText(incoming().clientId, 1, 64)
        && incoming().createdAt == request.time
        && incoming().updatedAt == request.time;
    }

    function isLaterRevision() {
      return incoming().revision is int
        && incoming().revision > resource.data.revision
        && incoming().updatedAt == request.time;
    }

    // No term has more than six letters, and a rare letter counts as two.
    function areTermsUpTo(value, most) {
      return value is list && value.size() <= most && value.join('').size() <= value.size() * 12;
    }

    function areTerms(value) {
      return areTermsUpTo(value, 20000);
    }

    // A document has one owner, the only client that can write it, or only the server writes it.
    // Whatever no rule allows is denied.

    function me() {
      return request.auth.token.memberId;
    }

    function companyDoc(companyId, collection, id) {
      return get(/databases/$(database)/documents/companies/$(companyId)/$(collection)/$(id)).data;
    }

    // `holder` is an account or a member. See functions/domain/signIns.js.
    function isStillSignedIn(holder) {
      let signIn = request.auth.token.get('signIn', 0);
      return !('signOut' in holder) || signIn > holder.signOut.upTo || signIn == holder.signOut.except;
    }

    function isCaller(member) {
      return member.active && member.userId == request.auth.uid && isStillSignedIn(member);
    }

    // A token outlives removal and demotion, so the live member document is checked with it.
    function isMember(companyId) {
      return request.auth != null
        && request.auth.token.get('companyId', null) == companyId
        && isCaller(companyDoc(companyId, 'members', me()));
    }

    function isAdmin(companyId) {
      return isMember(companyId)
        && request.auth.token.role == 'admin'
        && companyDoc(companyId, 'members', me()).role == 'admin';
    }

    // Rules cannot walk a chain of managers, so the server lists everyone under each manager.
    function manages(companyId, memberId) {
      return isMember(companyId) && memberId in companyDoc(companyId, 'chains', me()).memberIds;
    }

    function incoming() {
      return request.resource.data;
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    // Firestore holds the years 1 to 9999, of which calendars and time zones know only some.
    function isTime(value) {
      return value >= timestamp.date(1970, 1, 1) && value < timestamp.date(2200, 1, 1);
    }

    function hasFields(fields) {
      return incoming().keys().hasAll(fields)
        && incoming().keys().hasOnly(fields.concat(['writeId']))
        && isText(incoming().writeId, 1, 64);
    }

    // The outbox stamps each write with a `writeId`, to tell later whether that very write was stored.
    // It starts with the app's format.
    function isInThisFormat() {
      return incoming().writeId.matches('2:.{1,60}');
    }

    function hasExactly(fields) {
      return hasFields(fields) && isInThisFormat();
    }

    // An edit also keeps the ids of the last few edits.
    function changesOnly(fields) {
      let before = resource == null ? {} : resource.data;
      return incoming().diff(before).affectedKeys().hasOnly(fields.concat(['writeId', 'writeIds']))
        && incoming().get('writeIds', []).join(' ').size() <= 400
        && isInThisFormat();
    }

    match /companies/{companyId}/auditLog/{entryId} {
      allow read: if isAdmin(companyId);
    }

    match /companies/{companyId}/imports/{kind} {
      allow get: if hasDuty(companyId, 'people');
    }

    match /companies/{companyId}/urgentSends/{sendId} {
      allow read: if isMember(companyId) && resource.data.senderId == me();
    }

    function isManagerAt(member, workplaceId) {
      return request.auth.token.role == 'manager'
        && member.role == 'manager'
        && workplaceId == (member.workplaceId == null ? 'main' : member.workplaceId);
    }

    function overseesRollCall(companyId, record) {
      return isAdmin(companyId)
        || (isMember(companyId) && isManagerAt(companyDoc(companyId, 'members', me()), record.workplaceId));
    }

    match /companies/{companyId}/rollCalls/{sendId} {
      allow read: if overseesRollCall(companyId, resource.data);
    }

    // An alert with a workplace is a line on a roll-call's board, which having started it does not open.
    match /companies/{companyId}/alerts/{alertId} {
      allow read: if (isMember(companyId) && resource.data.recipientId == me())
        || (isMember(companyId) && resource.data.workplaceId == null && resource.data.senderId == me())
        || (resource.data.workplaceId != null && overseesRollCall(companyId, resource.data));
    }

    match /companies/{companyId}/alertUsage/{month} {
      allow read: if isAdmin(companyId);
    }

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

    // A request may evaluate 1,000 expressions, so what takes the `reader` leaves `isMember` to its caller.
    function readerOf(companyId) {
      return companyDoc(companyId, 'members', me());
    }

    function isAdminReader(reader) {
      return reader.role == 'admin' && request.auth.token.role == 'admin';
    }

    function readsHours(companyId, reader) {
      return resource.data.memberId == me()
        || isAdminReader(reader)
        || reader.duties.hasAny(['people', 'finance'])
        || resource.data.memberId in companyDoc(companyId, 'chains', me()).memberIds;
    }

    match /companies/{companyId}/attendance/{punchId} {
      allow read: if isMember(companyId) && readsHours(companyId, readerOf(companyId));
    }

    match /companies/{companyId}/corrections/{requestId} {
      allow read: if isMember(companyId) && readsHours(companyId, readerOf(companyId));
    }

    match /companies/{companyId}/away/{date} {
      allow read: if isMember(companyId);
    }

    // Everyone sees who is at work now, which takes yesterday, today and tomorrow in any time zone.
    // The rest of the rota is for its own workplace.
    match /companies/{companyId}/shiftDays/{date} {
      allow read: if isMember(companyId)
        && resource.data.dateAt > request.time - duration.value(3, 'd')
        && resource.data.dateAt < request.time + duration.value(2, 'd');
    }

    // Tracks are their owner's alone. Firestore deletes each document at its `expiresAt`.
    // They are taken in any format: nobody would see one refused, and it cannot be recorded again.
    function isOwnTrack(companyId, track) {
      return isMember(companyId) && track.memberId == me();
    }

    function expiresInTime(time) {
      return isTime(time) && incoming().expiresAt <= time + duration.value(90, 'd');
    }

    match /companies/{companyId}/trackPoints/{pointId} {
      allow read: if isOwnTrack(companyId, resource.data);
      allow create: if isOwnTrack(companyId, incoming())
        && hasFields(['memberId', 'sessionId', 'at', 'lat', 'lng', 'expiresAt'])
        && isText(incoming().sessionId, 1, 64)
        && math.abs(incoming().lat) <= 90
        && math.abs(incoming().lng) <= 180
        && expiresInTime(incoming().at);
    }

    match /companies/{companyId}/routes/{sessionId} {
      function extendsRoute(route) {
        return isOwnTrack(companyId, route)
          && incoming().diff(route).changedKeys().hasOnly(['endedAt', 'distanceM', 'writeId'])
          && incoming().endedAt >= route.endedAt;
      }

      allow read: if isOwnTrack(companyId, resource.data);
      allow create, update: if isOwnTrack(companyId, incoming())
        && hasFields(['memberId', 'startedAt', 'endedAt', 'distanceM', 'expiresAt'])
        && incoming().distanceM >= 0
        && isTime(incoming().endedAt)
        && expiresInTime(incoming().startedAt)
        && (resource == null || extendsRoute(resource.data));
    }

    match /accounts/{uid} {
      allow get: if request.auth.uid == uid && (resource == null || isStillSignedIn(resource.data));
    }

    match /companies/{companyId}/invites/{target} {
      allow get: if target == 'company' ? isAdmin(companyId) : mayAddPeopleTo(companyId, target);
    }

    match /companies/{companyId}/invitations/{memberId} {
      allow read: if hasDuty(companyId, 'people');
    }

    match /companies/{companyId}/joinRequests/{uid} {
      allow read: if hasDuty(companyId, 'people');
    }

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
          && isText(note.text, 0, 10000)
          && areMediaUrls(note.imageUrls, 9)
          && areMediaUrls(note.voiceUrls, 3);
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

    // What a message may hold, whether it is sent now or later.

    function messageFields() {
      return ['clientId', 'conversationId', 'threadId', 'inChat', 'senderId', 'kind', 'body', 'terms', 'mentionIds', 'mentionNames',
        'replyToId', 'mediaUrl', 'moreUrls', 'durationS', 'poll', 'card', 'forwarded', 'recalled', 'revision'];
    }

    function hasFitMentions(message) {
      return message.mentionIds.size() <= 100
        && message.mentionIds.join('').size() <= message.mentionIds.size() * 64
        && message.mentionNames.size() == message.mentionIds.size()
        && message.mentionNames.join('').size() <= 10000;
    }

    function hasFitWords(message) {
      return isText(message.body, message.kind in ['text', 'poll'] ? 1 : 0, 10000)
        && areTerms(message.terms)
        && hasFitMentions(message)
        && (message.kind != 'card' || [message.body, message.terms] == ['', []]);
    }

    function hasFitMedia(message) {
      return (message.kind in ['image', 'voice', 'file'] ? isMediaUrl(message.mediaUrl) : message.mediaUrl == null)
        && areMediaUrls(message.moreUrls, message.kind == 'image' ? 20 - 1 : 0)
        && (message.kind == 'voice' ? message.durationS > 0 && message.durationS <= 60 : message.durationS == null);
    }

    function isPoll(poll) {
      return poll.keys().hasOnly(['options', 'allowsMany'])
        && poll.allowsMany is bool
        && poll.options.size() >= 2 && poll.options.size() <= 10
        && poll.options.join('').size() <= poll.options.size() * 80;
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

    function mayReadRecord(companyId, collection, record) {
      return (collection == 'reports' && readsRecordInReports(companyId, record))
        || (collection == 'requests' && readsRecordInRequests(companyId, record))
        || (collection == 'tasks' && readsRecordInTasks(companyId, record));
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
        && areMediaUrls(attached(), 9)
        && commentId.matches('[0-9a-f-]{36}')
        && incoming().parentType + 's' == parents
        && incoming().parentId == parentId
        && incoming().authorId == me()
        && isText(incoming().text, attached().size() > 0 ? 0 : 1, 10000)
        && incoming().createdAt == request.time;
    }

    match /companies/{companyId}/sickCalls/{callId} {
      allow read: if isMember(companyId) && resource.data.memberId == me();
    }

    // It says who is sick, so no other planner reads it.
    match /companies/{companyId}/covers/{coverId} {
      allow read: if isMember(companyId) && (resource.data.leadId == me() || isAdmin(companyId));
    }

    match /companies/{companyId}/shiftOffers/{offerId} {
      allow read: if isMember(companyId) && resource.data.memberId == me();
    }

    match /companies/{companyId} {
      allow get: if isMember(companyId);
    }

    function sharesMediaInMembers(companyId, id, parent, media) {
      return id == media.uploaderId && media.url == parent.avatarUrl;
    }

    match /companies/{companyId}/members/{memberId} {
      allow read: if isMember(companyId);
      allow update: if isMember(companyId)
        && memberId == me()
        && changesOnly(['name', 'avatarUrl', 'updatedAt'])
        && incoming().updatedAt == request.time
        && isText(incoming().name, 1, 80)
        && incoming().name.matches('\\S+( \\S+)*')
        && incoming().name.matches('.*[^\\p{Z}\\p{C}\\p{M}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{ffa0}].*')
        // The audit log tells a member's own rename by its new `writeId`.
        && incoming().writeId != resource.data.get('writeId', '')
        && (incoming().avatarUrl == null || isText(incoming().avatarUrl, 1, 200));
    }

    match /companies/{companyId}/departments/{departmentId} {
      allow read: if isMember(companyId);
    }

    match /companies/{companyId}/chains/{managerId} {
      allow get: if isMember(companyId) && managerId == me();
    }

    match /companies/{companyId}/placements/{memberId} {
      allow get: if isMember(companyId) && memberId == me();
    }

    // No such documents exist. An app asks for them to learn whether it, or the server, is out of date.
    match /currentFormat/{format} {
      allow get: if int(format) == 2;
    }

    match /pastFormats/{format} {
      allow get: if int(format) < 2;
    }

    match /companies/{companyId}/mailAccounts/{memberId} {
      allow get: if isMember(companyId) && memberId == me();

      match /mailItems/{itemId} {
        allow read: if isMember(companyId) && memberId == me();
      }
    }

    function isMediaUrl(value) {
      return isText(value, 44, 3000) && value.matches('media:[0-9a-f-]{36}[?][!-~]+');
    }

    function areMediaUrls(values, most) {
      return values is list
        && values.size() <= most
        && (values.size() == 0
          || (isText(values.join(' '), 44, most * 3000)
            && values.join(' ').matches('(media:[0-9a-f-]{36}[?][!-~]+ ?)+')));
    }

    // Each kind of parent says whether the uploader wrote it, it names the item, and I may read it.
    function isSharedWithMe(companyId, collection, id, parent, media) {
      return (collection == 'announcements' && sharesMediaInAnnouncements(companyId, id, parent, media))
        || (collection == 'handoverNotes' && sharesMediaInHandoverNotes(companyId, id, parent, media))
        || (collection == 'conversations' && sharesMediaInConversations(companyId, id, parent, media))
        || (collection == 'members' && sharesMediaInMembers(companyId, id, parent, media))
        || (collection == 'reports' && sharesMediaInReports(companyId, id, parent, media))
        || (collection == 'requests' && sharesMediaInRequests(companyId, id, parent, media))
        || (collection == 'activities' && sharesMediaInActivities(companyId, id, parent, media))
        || (collection == 'tasks' && sharesMediaInTasks(companyId, id, parent, media))
        || (collection == 'taskSeries' && sharesMediaInTaskSeries(companyId, id, parent, media))
        || (collection == 'taskParts' && sharesMediaInTaskParts(companyId, id, parent, media));
    }

    function mayReadMedia(companyId, media) {
      let segments = media.parent.split('/');
      return media.uploaderId == me()
        || (segments.size() == 4 && segments[2] == 'comments'
          ? sharesCommentMedia(companyId, segments, media)
          : isSharedWithMe(companyId, segments[0], segments[1],
            segments.size() == 2 ? companyDoc(companyId, segments[0], segments[1]) : messageDoc(companyId, segments[1], segments[3]),
            media));
    }

    match /companies/{companyId}/media/{mediaId} {
      allow get: if isMember(companyId) && (resource == null || mayReadMedia(companyId, resource.data));
      allow create: if isMember(companyId)
        && hasExactly(['uploaderId', 'parent', 'url', 'thumbnail', 'createdAt'])
        && incoming().uploaderId == me()
        && incoming().createdAt == request.time
        && incoming().parent.matches('(conversations/[^/]{1,200}/messages|[a-zA-Z]{1,40}(/[^/]{1,200}/comments)?)/[^/]{1,200}')
        && isMediaUrl(incoming().url)
        && incoming().url[6:42] == mediaId
        && (incoming().thumbnail == null || (incoming().thumbnail is bytes && incoming().thumbnail.size() <= 512 * 1024));

      match /chunks/{index} {
        allow read: if isMember(companyId) && mayReadMedia(companyId, companyDoc(companyId, 'media', mediaId));
        allow create: if isMember(companyId)
          && companyDoc(companyId, 'media', mediaId).uploaderId == me()
          && hasExactly(['bytes'])
          && incoming().bytes is bytes
          && incoming().bytes.size() <= 512 * 1024
          && index.matches('0|[1-9][0-9]{0,3}')
          && int(index) * 512 * 1024 < 20971520;
      }
    }

    // The server finds by this stamp whose settings and mutes it must read again before a push.
    function stampsPushChange(companyId) {
      return incoming().get('companyId', null) == companyId && incoming().get('pushChangedAt', null) == request.time;
    }

    match /companies/{companyId}/members/{memberId}/notices/{noticeId} {
      allow read: if isMember(companyId) && memberId == me();
      allow update: if isMember(companyId)
        && memberId == me()
        && changesOnly(['readAt'])
        && incoming().readAt == request.time;
    }

    match /companies/{companyId}/members/{memberId}/settings/notifications {
      function isClockTime(value) {
        return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      allow get: if isMember(companyId) && memberId == me();
      allow create, update: if isMember(companyId)
        && memberId == me()
        && changesOnly(['silencedKinds', 'hidePreviews', 'hasQuietHours', 'quietFrom', 'quietUntil', 'timeZone', 'locale',
          'companyId', 'pushChangedAt'])
        && stampsPushChange(companyId)
        && incoming().get('silencedKinds', []).join(',').matches('[a-z,]{0,200}')
        && incoming().get('hidePreviews', false) is bool
        && incoming().get('hasQuietHours', false) is bool
        && isClockTime(incoming().get('quietFrom', '00:00'))
        && isClockTime(incoming().get('quietUntil', '00:00'))
        && isText(incoming().get('timeZone', 'UTC'), 1, 64)
        && isText(incoming().get('locale', 'en'), 1, 16);
    }

    function readsRecordInReports(companyId, record) {
      return record.authorId == me() || record.recipientId == me() || me() in record.readerIds;
    }

    function sharesMediaInReports(companyId, id, parent, media) {
      return parent.authorId == media.uploaderId && media.url in parent.imageUrls.concat(parent.voiceUrls).concat(parent.mediaUrls) && me() in parent.readerIds;
    }

    match /companies/{companyId}/reports/{reportId} {
      function startsItsPeriod(report) {
        let parts = report.periodStart.split('-');
        let day = timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
        return report.periodStart.matches('2[0-9]{3}-[0-9]{2}-[0-9]{2}')
          && [day.month(), day.day()] == [int(parts[1]), int(parts[2])]
          && (report.type == 'daily'
            || (report.type == 'weekly' && day.dayOfWeek() == 1)
            || (report.type == 'monthly' && day.day() == 1));
      }

      function isByTemplate(report) {
        return report.form == get(/databases/$(database)/documents/companies/$(companyId)/reportTemplates/$(report.form.id)/versions/$(string(report.form.version))).data
          && report.readerIds.hasAll(report.form.readerIds);
      }

      function isSubmission(report) {
        return report.recipientId != me()
          && companyDoc(companyId, 'members', report.recipientId).active
          && report.recipientId in report.readerIds
          && report.readerIds.size() <= 2 * 20 + 1
          && report.readerIds.join(' ').matches('([A-Za-z0-9_-]{1,200} ?)+')
          && report.readers.keys().hasOnly(report.readerIds)
          && (report.form == null || isByTemplate(report))
          && report.answers.keys().size() <= 30
          && areMediaUrls(report.mediaUrls, 30 * 9)
          && isText(report.text, 0, 10000)
          && areTerms(report.terms)
          && areMediaUrls(report.imageUrls, 9)
          && areMediaUrls(report.voiceUrls, 3);
      }

      allow get: if isMember(companyId) && reportId.split('_')[0] == me();
      allow read: if isMember(companyId) && readsRecordInReports(companyId, resource.data);
      allow list: if isMember(companyId) && resource.data.readers[me()] == true;
      allow create: if isMember(companyId)
        && hasExactly(['clientId', 'authorId', 'recipientId', 'type', 'periodStart', 'readerIds', 'readers', 'form', 'answers', 'mediaUrls', 'text', 'terms', 'imageUrls', 'voiceUrls', 'revision', 'readAt', 'createdAt', 'updatedAt'])
        && incoming().authorId == me()
        && isSubmission(incoming())
        && reportId == [me(), incoming().type, incoming().periodStart].join('_')
        && startsItsPeriod(incoming())
        && isFirstRevision()
        && incoming().readAt == null;
      allow update: if isMember(companyId)
        && resource.data.authorId == me()
        && changesOnly(['recipientId', 'readerIds', 'readers', 'answers', 'mediaUrls', 'text', 'terms', 'imageUrls', 'voiceUrls', 'revision', 'updatedAt'])
        && isSubmission(incoming())
        && resource.data.readAt == null
        && isLaterRevision();
    }

    match /companies/{companyId}/reportTemplates/{templateId} {
      allow read: if isMember(companyId);
    }

    function readsRecordInRequests(companyId, record) {
      return record.memberId == me()
        || record.approverId == me()
        || me() in record.deciderIds
        || me() in record.copiedIds
        || record.involved[me()] == true
        || isAdmin(companyId)
        || (record.duty == 'people' && hasDuty(companyId, 'people'))
        || (record.duty == 'finance' && hasDuty(companyId, 'finance'));
    }

    function sharesMediaInRequests(companyId, id, parent, media) {
      return parent.memberId == media.uploaderId && media.url in parent.mediaUrls && readsRecordInRequests(companyId, parent);
    }

    // It can be opened while it is still in the outbox. Its id is random, and tells nothing.
    match /companies/{companyId}/requests/{requestId} {
      allow get: if isMember(companyId) && resource == null;
      allow read: if isMember(companyId) && readsRecordInRequests(companyId, resource.data);
    }

    match /companies/{companyId}/requestForms/{formId} {
      allow read: if isMember(companyId);
    }

    match /companies/{companyId}/leaveLedgers/{memberId} {
      allow read: if isSelfOrAbove(companyId, 'memberId') || hasDuty(companyId, 'people');
    }

    function workplaceIdOf(reader) {
      return reader.workplaceId == null ? 'main' : reader.workplaceId;
    }

    function isOwnOpenRow(reader) {
      return resource.data.memberId == 'open-' + workplaceIdOf(reader);
    }

    function hasRotaDuty(reader) {
      return isAdminReader(reader) || resource.data.workplaceId in reader.rotaWorkplaceIds;
    }

    // A workplace's open shifts are one more row of its rota, which the managers who work there plan too.
    function leadsRow(reader, underIds) {
      return resource.data.memberId in underIds || (isOwnOpenRow(reader) && underIds.size() > 0);
    }

    function plansRow(companyId, reader) {
      return hasRotaDuty(reader) || leadsRow(reader, companyDoc(companyId, 'chains', me()).memberIds);
    }

    match /companies/{companyId}/rotas/{weekId} {
      function readsWeek(reader) {
        return resource.data.workplaceId == workplaceIdOf(reader)
          || isOwnOpenRow(reader)
          || readsHours(companyId, reader)
          || plansRow(companyId, reader);
      }

      allow read: if isMember(companyId) && readsWeek(readerOf(companyId));
    }

    match /companies/{companyId}/rotaDrafts/{weekId} {
      allow read: if isMember(companyId) && plansRow(companyId, readerOf(companyId));
    }

    match /companies/{companyId}/swaps/{swapId} {
      function readsSwap(reader) {
        return me() in resource.data.partyIds
          || hasRotaDuty(reader)
          || (resource.data.status == 'offered' && resource.data.workplaceId == workplaceIdOf(reader));
      }

      allow read: if isMember(companyId) && readsSwap(readerOf(companyId));
    }

    function isOwnSalesRecord(companyId) {
      return isMember(companyId)
        && incoming().ownerId == me()
        && areTermsUpTo(incoming().terms, 10000);
    }

    // A deleted record's id stays taken, since its history waits under that id to be restored.
    function createsSalesRecord(companyId, binId, fields) {
      return hasExactly(fields.concat(['ownerId', 'terms', 'clientId', 'revision', 'createdAt', 'updatedAt']))
        && isFirstRevision()
        && !exists(/databases/$(database)/documents/companies/$(companyId)/salesBin/$(binId));
    }

    function editsSalesRecord(fields) {
      return resource.data.ownerId == me()
        && changesOnly(fields.concat(['terms', 'revision', 'updatedAt']))
        && isLaterRevision();
    }

    function isContact(record) {
      return isText(record.name, 1, 80)
        && isText(record.company, 0, 80)
        && record.phone.matches('([+][0-9]{4,20}(;ext=[0-9]{1,20})?)?')
        && isText(record.email, 0, 254)
        && isText(record.note, 0, 10000);
    }

    function keepsField(field) {
      return resource != null && incoming()[field] == resource.data[field];
    }

    function hasAmount(record) {
      return record.amount is number
        && record.amount > 0
        && record.amount < 1000000000000
        && math.round(record.amount * 100.0) / 100.0 == record.amount
        && record.currency is string
        && (keepsField('currency') || record.currency.matches('AED|AFN|ALL|AMD|AOA|ARS|AUD|AWG|AZN|BAM|BBD|BDT|BGN|BHD|BIF|BMD|BND|BOB|BOV|BRL|BSD|BTN|BWP|BYN|BZD|CAD|CDF|CHE|CHF|CHW|CLF|CLP|CNY|COP|COU|CRC|CUP|CVE|CZK|DJF|DKK|DOP|DZD|EGP|ERN|ETB|EUR|FJD|FKP|GBP|GEL|GHS|GIP|GMD|GNF|GTQ|GYD|HKD|HNL|HTG|HUF|IDR|ILS|INR|IQD|IRR|ISK|JMD|JOD|JPY|KES|KGS|KHR|KMF|KPW|KRW|KWD|KYD|KZT|LAK|LBP|LKR|LRD|LSL|LYD|MAD|MDL|MGA|MKD|MMK|MNT|MOP|MRU|MUR|MVR|MWK|MXN|MXV|MYR|MZN|NAD|NGN|NIO|NOK|NPR|NZD|OMR|PAB|PEN|PGK|PHP|PKR|PLN|PYG|QAR|RON|RSD|RUB|RWF|SAR|SBD|SCR|SDG|SEK|SGD|SHP|SLE|SOS|SRD|SSP|STN|SVC|SYP|SZL|THB|TJS|TMT|TND|TOP|TRY|TTD|TWD|TZS|UAH|UGX|USD|USN|UYI|UYU|UYW|UZS|VED|VES|VND|VUV|WST|XAD|XAF|XCD|XCG|XOF|XPF|YER|ZAR|ZMW|ZWG'));
    }

    function isDateText(text) {
      return text.matches('2[0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // For a member. It spares them the further checks of their membership that `isSelfOrAbove` would make.
    function readsSalesRecord(companyId, record) {
      return record.ownerId == me()
        || me() in record.sharedIds
        || isAdmin(companyId)
        || record.ownerId in companyDoc(companyId, 'chains', me()).memberIds;
    }

    // A visit is its author's own act, and stays on their route.
    function readsActivity(companyId, activity) {
      return (activity.kind == 'visit' && activity.authorId == me())
        || readsSalesRecord(companyId, companyDoc(companyId, activity.collection, activity.recordId));
    }

    function sharesMediaInActivities(companyId, id, parent, media) {
      return parent.authorId == media.uploaderId && media.url in parent.mediaUrls && readsActivity(companyId, parent);
    }

    match /companies/{companyId}/leads/{leadId} {
      // Only the server converts a lead, and after that it is closed.
      function isLead() {
        return isOwnSalesRecord(companyId)
          && isContact(incoming())
          && incoming().stage in ['new', 'contacted', 'qualified', 'lost']
          && isText(incoming().source, 0, 80)
          && (incoming().amount == null ? incoming().currency == null : hasAmount(incoming()))
          && isText(incoming().lostReason, 0, 200)
          && isText(incoming().nextStep, 0, 200)
          && (incoming().nextDate == '' || isDateText(incoming().nextDate));
      }

      function leadFields() {
        return ['name', 'company', 'phone', 'email', 'note', 'stage', 'source', 'amount', 'currency', 'lostReason', 'nextStep', 'nextDate'];
      }

      allow get: if isMember(companyId) && resource == null;
      allow read: if isSelfOrAbove(companyId, 'ownerId');
      allow create: if isLead()
        && createsSalesRecord(companyId, 'leads-' + leadId, leadFields().concat(['customerId']))
        && incoming().customerId == null;
      allow update: if isLead()
        && editsSalesRecord(leadFields())
        && resource.data.stage != 'converted';
    }

    match /companies/{companyId}/customers/{customerId} {
      function isCustomer() {
        return isOwnSalesRecord(companyId)
          && isContact(incoming())
          && isText(incoming().address, 0, 200)
          && incoming().contacts is list
          && incoming().contacts.size() <= 10;
      }

      function customerFields() {
        return ['name', 'company', 'phone', 'email', 'note', 'address', 'contacts'];
      }

      allow get: if isMember(companyId) && resource == null;
      allow read: if isMember(companyId) && readsSalesRecord(companyId, resource.data);
      allow create: if isCustomer()
        && createsSalesRecord(companyId, 'customers-' + customerId, customerFields().concat(['fromLeadId', 'sharedIds', 'contactedAt']))
        && incoming().fromLeadId == null
        && incoming().sharedIds == []
        && incoming().contactedAt == timestamp.value(0);
      allow update: if isCustomer() && editsSalesRecord(customerFields());
    }

    match /companies/{companyId}/orders/{orderId} {
      // With room for time zones, and for a device's clock.
      function hasClosed(order) {
        return isTime(order.closedAt) && (keepsField('closedAt') || order.closedAt < request.time + duration.value(2, 'd'));
      }

      function isOrder(order) {
        return isOwnSalesRecord(companyId)
          && companyDoc(companyId, 'customers', order.customerId).ownerId == me()
          && isText(order.customerName, 1, 80)
          && isText(order.title, 0, 200)
          && hasAmount(order)
          && isDateText(order.date)
          && order.lines is list
          && order.lines.size() <= 50
          && (order.status == 'draft' ? order.closedAt == null : order.status in ['won', 'lost'] && hasClosed(order));
      }

      function orderFields() {
        return ['customerId', 'customerName', 'title', 'date', 'lines', 'amount', 'currency', 'status', 'closedAt'];
      }

      allow get: if isMember(companyId) && resource == null;
      allow read: if isSelfOrAbove(companyId, 'ownerId');
      allow read: if isMember(companyId)
        && readsSalesRecord(companyId, companyDoc(companyId, 'customers', resource.data.customerId));
      allow create: if isOrder(incoming())
        && createsSalesRecord(companyId, 'orders-' + orderId, orderFields().concat(['number']))
        && incoming().number == null;
      allow update: if isOrder(incoming()) && editsSalesRecord(orderFields());
    }

    match /companies/{companyId}/salesSummaries/{ownerId} {
      allow read: if isSelfOrAbove(companyId, 'ownerId');
    }

    match /companies/{companyId}/activities/{activityId} {
      allow read: if isMember(companyId) && readsActivity(companyId, resource.data);
    }

    match /companies/{companyId}/salesBin/{binId} {
      allow read: if isMember(companyId) && resource.data.ownerId == me();
    }

    match /companies/{companyId}/members/{memberId}/salesGone/{goneId} {
      allow read: if isMember(companyId) && memberId == me();
    }

    function readsRecordInTasks(companyId, record) {
      return record.creatorId == me() || me() in record.assigneeIds;
    }

    // A task may pass to an heir, and its attachments go with it.
    function sharesMediaInTasks(companyId, id, parent, media) {
      return media.url in parent.mediaUrls && readsRecordInTasks(companyId, parent);
    }

    function sharesMediaInTaskSeries(companyId, id, parent, media) {
      return media.url in parent.mediaUrls
        && (parent.creatorId == me()
          || (includesMe(companyId, parent.audience) && me() in companyDoc(companyId, 'chains', parent.creatorId).memberIds));
    }

    function createdTask(companyId, taskId) {
      return companyDoc(companyId, 'tasks', taskId).creatorId == me();
    }

    function sharesMediaInTaskParts(companyId, id, parent, media) {
      return parent.memberId == media.uploaderId && media.url in parent.mediaUrls && createdTask(companyId, parent.taskId);
    }

    // It can be opened while it is still in the outbox. Its id is random, and tells nothing.
    match /companies/{companyId}/tasks/{taskId} {
      allow get: if isMember(companyId) && resource == null;
      allow read: if isMember(companyId) && readsRecordInTasks(companyId, resource.data);
      allow list: if isMember(companyId) && resource.data.assigned[me()] == true;
    }

    match /companies/{companyId}/taskParts/{partId} {
      allow read: if isMember(companyId) && (resource.data.memberId == me() || createdTask(companyId, resource.data.taskId));
    }

    match /companies/{companyId}/taskSeries/{seriesId} {
      allow get: if isMember(companyId) && resource == null;
      allow read: if isMember(companyId) && resource.data.creatorId == me();
    }

    match /companies/{companyId}/members/{memberId}/todos/{todoId} {
      function isOwnTodo(todo) {
        return isMember(companyId)
          && memberId == me()
          && isText(todo.text, 0, 1000)
          && todo.state in ['open', 'done', 'deleted']
          && todo.updatedAt == request.time;
      }

      allow read: if isMember(companyId) && memberId == me();
      allow create: if isOwnTodo(incoming()) && hasExactly(['text', 'state', 'clientId', 'updatedAt']) && isText(incoming().clientId, 1, 64);
      // Without `writeIds`, it would be a late repeat of the creation.
      allow update: if isOwnTodo(incoming()) && changesOnly(['text', 'state', 'updatedAt']) && incoming().writeIds.size() > 0;
    }
  }
}
