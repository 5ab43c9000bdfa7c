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
    && hasExactly(['silencedKinds', 'hidePreviews', 'hasQuietHours', 'quietFrom', 'quietUntil', 'timeZone'])
    && incoming().silencedKinds.join(',').matches('[a-z,]{0,200}')
    && incoming().hidePreviews is bool
    && incoming().hasQuietHours is bool
    && isClockTime(incoming().quietFrom)
    && isClockTime(incoming().quietUntil)
    && isText(incoming().timeZone, 1, 64);
}
