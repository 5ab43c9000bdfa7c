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
