// A list passes if it asks for `audience` with array-contains-any of the member's own keys.
function includesMe(companyId, audience) {
  return isMember(companyId) && audience.hasAny(companyDoc(companyId, 'placements', me()).keys);
}
