match /companies/{companyId}/urgentSends/{sendId} {
  allow read: if isMember(companyId) && resource.data.senderId == me();
}

function isManagerAt(member, workplaceId) {
  return request.auth.token.role == 'manager'
    && member.role == 'manager'
    && workplaceId == (member.workplaceId == null ? 'main' : member.workplaceId);
}

function overseesRollCall(companyId, record) {
  return isAdmin(companyId)
    || (isMember(companyId) && isManagerAt(companyDoc(companyId, 'members', me()), record.workplaceId));
}

match /companies/{companyId}/rollCalls/{sendId} {
  allow read: if overseesRollCall(companyId, resource.data);
}

// An alert with a workplace is a line on a roll-call's board, which having started it does not open.
match /companies/{companyId}/alerts/{alertId} {
  allow read: if (isMember(companyId) && resource.data.recipientId == me())
    || (isMember(companyId) && resource.data.workplaceId == null && resource.data.senderId == me())
    || (resource.data.workplaceId != null && overseesRollCall(companyId, resource.data));
}

match /companies/{companyId}/alertUsage/{month} {
  allow read: if isAdmin(companyId);
}
