function myWorkplace(companyId) {
  let workplaceId = companyDoc(companyId, 'members', me()).workplaceId;
  return workplaceId == null ? 'main' : workplaceId;
}

// A workplace's open shifts are one more row of its rota. Rules cannot tell where a manager's people work.
function plansRow(companyId) {
  return hasRotaDuty(companyId, resource.data.workplaceId)
    || manages(companyId, resource.data.memberId)
    || (isMember(companyId)
      && resource.data.memberId.matches('open-.+')
      && companyDoc(companyId, 'chains', me()).memberIds.size() > 0);
}

match /companies/{companyId}/rotas/{weekId} {
  allow read: if readsHours(companyId) || plansRow(companyId);
  allow read: if isMember(companyId)
    && (resource.data.workplaceId == myWorkplace(companyId)
      || resource.data.memberId == 'open-' + myWorkplace(companyId));
}

match /companies/{companyId}/rotaDrafts/{weekId} {
  allow read: if plansRow(companyId);
}

match /companies/{companyId}/swaps/{swapId} {
  allow read: if hasRotaDuty(companyId, resource.data.workplaceId);
  allow read: if isMember(companyId)
    && (me() in resource.data.partyIds
      || (resource.data.status == 'offered' && resource.data.workplaceId == myWorkplace(companyId)));
}
