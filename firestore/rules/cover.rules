match /companies/{companyId}/sickCalls/{callId} {
  allow read: if isMember(companyId) && resource.data.memberId == me();
}

// It says who is sick, so no other planner reads it.
match /companies/{companyId}/covers/{coverId} {
  allow read: if isMember(companyId) && (resource.data.leadId == me() || isAdmin(companyId));
}

match /companies/{companyId}/shiftOffers/{offerId} {
  allow read: if isMember(companyId) && resource.data.memberId == me();
}
