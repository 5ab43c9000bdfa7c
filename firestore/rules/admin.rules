match /companies/{companyId}/auditLog/{entryId} {
  allow read: if isAdmin(companyId);
}

match /companies/{companyId}/imports/{kind} {
  allow get: if hasDuty(companyId, 'people');
}
