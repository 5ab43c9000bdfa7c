// A duty is on the live member document alone, so giving and taking it hold at once.
// A request may evaluate 1,000 expressions, so this asks `isMember` only once.
function hasDuty(companyId, duty) {
  return isMember(companyId) && doesWorkOf(companyDoc(companyId, 'members', me()), duty);
}

function doesWorkOf(member, duty) {
  return duty in member.duties || (member.role == 'admin' && request.auth.token.role == 'admin');
}
