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
  return isTime(time) && incoming().expiresAt <= time + duration.value(${LIMITS.trackDays}, 'd');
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
