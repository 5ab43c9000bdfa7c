match /companies/{companyId}/auditLog/{entryId} {
  allow read: if isAdmin(companyId);
}
