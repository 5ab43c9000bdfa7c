match /companies/{companyId}/urgentSends/{sendId} {
  allow read: if isMember(companyId) && resource.data.senderId == me();
}

match /companies/{companyId}/alerts/{alertId} {
  allow read: if isMember(companyId)
    && (resource.data.senderId == me() || resource.data.recipientId == me());
}

match /companies/{companyId}/alertUsage/{month} {
  allow read: if isAdmin(companyId);
}
