// A duty is on the live member document alone, so giving and taking it hold at once.
function hasDuty(companyId, duty) {
  return isAdmin(companyId)
    || (isMember(companyId) && duty in companyDoc(companyId, 'members', me()).duties);
}
