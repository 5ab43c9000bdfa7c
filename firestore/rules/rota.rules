function workplaceIdOf(reader) {
  return reader.workplaceId == null ? 'main' : reader.workplaceId;
}

function isOwnOpenRow(reader) {
  return resource.data.memberId == 'open-' + workplaceIdOf(reader);
}

function hasRotaDuty(reader) {
  return isAdminReader(reader) || resource.data.workplaceId in reader.rotaWorkplaceIds;
}

// A workplace's open shifts are one more row of its rota, which the managers who work there plan too.
function leadsRow(reader, underIds) {
  return resource.data.memberId in underIds || (isOwnOpenRow(reader) && underIds.size() > 0);
}

function plansRow(companyId, reader) {
  return hasRotaDuty(reader) || leadsRow(reader, companyDoc(companyId, 'chains', me()).memberIds);
}

match /companies/{companyId}/rotas/{weekId} {
  function readsWeek(reader) {
    return resource.data.workplaceId == workplaceIdOf(reader)
      || isOwnOpenRow(reader)
      || readsHours(companyId, reader)
      || plansRow(companyId, reader);
  }

  allow read: if isMember(companyId) && readsWeek(readerOf(companyId));
}

match /companies/{companyId}/rotaDrafts/{weekId} {
  allow read: if isMember(companyId) && plansRow(companyId, readerOf(companyId));
}

match /companies/{companyId}/swaps/{swapId} {
  function readsSwap(reader) {
    return me() in resource.data.partyIds
      || hasRotaDuty(reader)
      || (resource.data.status == 'offered' && resource.data.workplaceId == workplaceIdOf(reader));
  }

  allow read: if isMember(companyId) && readsSwap(readerOf(companyId));
}
