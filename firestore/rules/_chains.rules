// For the member whom a document's `field` names, their managers at every level, and admins.
function isSelfOrAbove(companyId, field) {
  return isMember(companyId)
    && (isAdmin(companyId) || resource.data[field] == me() || manages(companyId, resource.data[field]));
}
