match /companies/{companyId}/mailAccounts/{memberId} {
  allow get: if isMember(companyId) && memberId == me();

  match /mailItems/{itemId} {
    allow read: if isMember(companyId) && memberId == me();
  }
}
