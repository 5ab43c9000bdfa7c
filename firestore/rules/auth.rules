match /accounts/{uid} {
  allow get: if request.auth.uid == uid;
}

match /companies/{companyId}/invites/{target} {
  allow get: if target == 'company' ? isAdmin(companyId) : isInChat(companyId, target);
}
