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
