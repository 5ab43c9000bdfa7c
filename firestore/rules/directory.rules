match /companies/{companyId} {
  allow get: if isMember(companyId);
}

match /companies/{companyId}/members/{memberId} {
  allow read: if isMember(companyId);
}
