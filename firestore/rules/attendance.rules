match /companies/{companyId}/attendance/{punchId} {
  allow read: if isSelfOrAbove(companyId, 'memberId');
}

match /companies/{companyId}/away/{date} {
  allow read: if isMember(companyId);
}

// Tracks are their owner's alone. Firestore deletes each document at its `expiresAt`.
function isOwnTrack(companyId, track) {
  return isMember(companyId) && track.memberId == me();
}

function expiresInTime(time) {
  return isTime(time) && incoming().expiresAt <= time + duration.value(${LIMITS.trackDays}, 'd');
}

match /companies/{companyId}/trackPoints/{pointId} {
  allow read: if isOwnTrack(companyId, resource.data);
  allow create: if isOwnTrack(companyId, incoming())
    && hasExactly(['memberId', 'sessionId', 'at', 'lat', 'lng', 'expiresAt'])
    && isText(incoming().sessionId, 1, 64)
    && math.abs(incoming().lat) <= 90
    && math.abs(incoming().lng) <= 180
    && expiresInTime(incoming().at);
}

match /companies/{companyId}/routes/{sessionId} {
  allow read: if isOwnTrack(companyId, resource.data);
  allow create, update: if isOwnTrack(companyId, incoming())
    && hasExactly(['memberId', 'startedAt', 'endedAt', 'distanceM', 'expiresAt'])
    && incoming().distanceM >= 0
    && isTime(incoming().endedAt)
    && expiresInTime(incoming().startedAt)
    && (resource == null || (changesOnly(['endedAt', 'distanceM']) && incoming().endedAt >= resource.data.endedAt));
}
