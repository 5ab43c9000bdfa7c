// A duty is on the live member document alone, so giving and taking it hold at once.
function hasDuty(companyId, duty) {
  let member = companyDoc(companyId, 'members', me());
  return isMember(companyId) && (member.role == 'admin' || duty in member.duties);
}
