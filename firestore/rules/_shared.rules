// A document has one owner, the only client that can write it, or only the server writes it.
// Whatever no rule allows is denied.

function me() {
  return request.auth.token.memberId;
}

function companyDoc(companyId, collection, id) {
  return get(/databases/$(database)/documents/companies/$(companyId)/$(collection)/$(id)).data;
}

// `holder` is an account or a member. See functions/domain/signIns.js.
function isStillSignedIn(holder) {
  let signIn = request.auth.token.get('signIn', 0);
  return !('signOut' in holder) || signIn > holder.signOut.upTo || signIn == holder.signOut.except;
}

function isCaller(member) {
  return member.active && member.userId == request.auth.uid && isStillSignedIn(member);
}

// A token outlives removal and demotion, so the live member document is checked with it.
function isMember(companyId) {
  return request.auth != null
    && request.auth.token.get('companyId', null) == companyId
    && isCaller(companyDoc(companyId, 'members', me()));
}

function isAdmin(companyId) {
  return isMember(companyId)
    && request.auth.token.role == 'admin'
    && companyDoc(companyId, 'members', me()).role == 'admin';
}

// Rules cannot walk a chain of managers, so the server lists everyone under each manager.
function manages(companyId, memberId) {
  return isMember(companyId) && memberId in companyDoc(companyId, 'chains', me()).memberIds;
}

function incoming() {
  return request.resource.data;
}

function isText(value, shortest, longest) {
  return value is string && value.size() >= shortest && value.size() <= longest;
}

// Firestore holds the years 1 to 9999, of which calendars and time zones know only some.
function isTime(value) {
  return value >= timestamp.date(1970, 1, 1) && value < timestamp.date(2200, 1, 1);
}

function hasFields(fields) {
  return incoming().keys().hasAll(fields)
    && incoming().keys().hasOnly(fields.concat(['writeId']))
    && isText(incoming().writeId, 1, 64);
}

// The outbox stamps each write with a `writeId`, to tell later whether that very write was stored.
// It starts with the app's format.
function isInThisFormat() {
  return incoming().writeId.matches('${FORMAT}:.{1,60}');
}

function hasExactly(fields) {
  return hasFields(fields) && isInThisFormat();
}

// An edit also keeps the ids of the last few edits.
function changesOnly(fields) {
  let before = resource == null ? {} : resource.data;
  return incoming().diff(before).affectedKeys().hasOnly(fields.concat(['writeId', 'writeIds']))
    && incoming().get('writeIds', []).join(' ').size() <= 400
    && isInThisFormat();
}
