function isOwnSalesRecord(companyId) {
  return isMember(companyId)
    && incoming().ownerId == me()
    && areTermsUpTo(incoming().terms, ${LIMITS.recordTerms});
}

// A deleted record's id stays taken, since its history waits under that id to be restored.
function createsSalesRecord(companyId, binId, fields) {
  return hasExactly(fields.concat(['ownerId', 'terms', 'clientId', 'revision', 'createdAt', 'updatedAt']))
    && isFirstRevision()
    && !exists(/databases/$(database)/documents/companies/$(companyId)/salesBin/$(binId));
}

function editsSalesRecord(fields) {
  return resource.data.ownerId == me()
    && changesOnly(fields.concat(['terms', 'revision', 'updatedAt']))
    && isLaterRevision();
}

function isContact(record) {
  return isText(record.name, 1, ${LIMITS.nameLength})
    && isText(record.company, 0, ${LIMITS.nameLength})
    && record.phone.matches('([+][0-9]{4,20}(;ext=[0-9]{1,20})?)?')
    && isText(record.email, 0, ${LIMITS.emailLength})
    && isText(record.note, 0, ${LIMITS.textLength});
}

function keepsField(field) {
  return resource != null && incoming()[field] == resource.data[field];
}

function hasAmount(record) {
  return record.amount is number
    && record.amount > 0
    && record.amount < ${LIMITS.amount}
    && math.round(record.amount * 100.0) / 100.0 == record.amount
    && record.currency is string
    && (keepsField('currency') || record.currency.matches('${CURRENCIES}'));
}

function isDateText(text) {
  return text.matches('2[0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
}

// For a member. It spares them the further checks of their membership that `isSelfOrAbove` would make.
function readsSalesRecord(companyId, record) {
  return record.ownerId == me()
    || me() in record.sharedIds
    || isAdmin(companyId)
    || record.ownerId in companyDoc(companyId, 'chains', me()).memberIds;
}

// A visit is its author's own act, and stays on their route.
function readsActivity(companyId, activity) {
  return (activity.kind == 'visit' && activity.authorId == me())
    || readsSalesRecord(companyId, companyDoc(companyId, activity.collection, activity.recordId));
}

function sharesMediaInActivities(companyId, id, parent, media) {
  return parent.authorId == media.uploaderId && media.url in parent.mediaUrls && readsActivity(companyId, parent);
}

match /companies/{companyId}/leads/{leadId} {
  // Only the server converts a lead, and after that it is closed.
  function isLead() {
    return isOwnSalesRecord(companyId)
      && isContact(incoming())
      && incoming().stage in ['new', 'contacted', 'qualified', 'lost']
      && isText(incoming().source, 0, ${LIMITS.nameLength})
      && (incoming().amount == null ? incoming().currency == null : hasAmount(incoming()))
      && isText(incoming().lostReason, 0, ${LIMITS.titleLength})
      && isText(incoming().nextStep, 0, ${LIMITS.titleLength})
      && (incoming().nextDate == '' || isDateText(incoming().nextDate));
  }

  function leadFields() {
    return ['name', 'company', 'phone', 'email', 'note', 'stage', 'source', 'amount', 'currency', 'lostReason', 'nextStep', 'nextDate'];
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if isSelfOrAbove(companyId, 'ownerId');
  allow create: if isLead()
    && createsSalesRecord(companyId, 'leads-' + leadId, leadFields().concat(['customerId']))
    && incoming().customerId == null;
  allow update: if isLead()
    && editsSalesRecord(leadFields())
    && resource.data.stage != 'converted';
}

match /companies/{companyId}/customers/{customerId} {
  function isCustomer() {
    return isOwnSalesRecord(companyId)
      && isContact(incoming())
      && isText(incoming().address, 0, ${LIMITS.titleLength})
      && incoming().contacts is list
      && incoming().contacts.size() <= ${LIMITS.customerContacts};
  }

  function customerFields() {
    return ['name', 'company', 'phone', 'email', 'note', 'address', 'contacts'];
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if isMember(companyId) && readsSalesRecord(companyId, resource.data);
  allow create: if isCustomer()
    && createsSalesRecord(companyId, 'customers-' + customerId, customerFields().concat(['fromLeadId', 'sharedIds', 'contactedAt']))
    && incoming().fromLeadId == null
    && incoming().sharedIds == []
    && incoming().contactedAt == timestamp.value(0);
  allow update: if isCustomer() && editsSalesRecord(customerFields());
}

match /companies/{companyId}/orders/{orderId} {
  // With room for time zones, and for a device's clock.
  function hasClosed(order) {
    return isTime(order.closedAt) && (keepsField('closedAt') || order.closedAt < request.time + duration.value(2, 'd'));
  }

  function isOrder(order) {
    return isOwnSalesRecord(companyId)
      && companyDoc(companyId, 'customers', order.customerId).ownerId == me()
      && isText(order.customerName, 1, ${LIMITS.nameLength})
      && isText(order.title, 0, ${LIMITS.titleLength})
      && hasAmount(order)
      && isDateText(order.date)
      && order.lines is list
      && order.lines.size() <= ${LIMITS.orderLines}
      && (order.status == 'draft' ? order.closedAt == null : order.status in ['won', 'lost'] && hasClosed(order));
  }

  function orderFields() {
    return ['customerId', 'customerName', 'title', 'date', 'lines', 'amount', 'currency', 'status', 'closedAt'];
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if isSelfOrAbove(companyId, 'ownerId');
  allow read: if isMember(companyId)
    && readsSalesRecord(companyId, companyDoc(companyId, 'customers', resource.data.customerId));
  allow create: if isOrder(incoming())
    && createsSalesRecord(companyId, 'orders-' + orderId, orderFields().concat(['number']))
    && incoming().number == null;
  allow update: if isOrder(incoming()) && editsSalesRecord(orderFields());
}

match /companies/{companyId}/salesSummaries/{ownerId} {
  allow read: if isSelfOrAbove(companyId, 'ownerId');
}

match /companies/{companyId}/activities/{activityId} {
  allow read: if isMember(companyId) && readsActivity(companyId, resource.data);
}

match /companies/{companyId}/salesBin/{binId} {
  allow read: if isMember(companyId) && resource.data.ownerId == me();
}

match /companies/{companyId}/members/{memberId}/salesGone/{goneId} {
  allow read: if isMember(companyId) && memberId == me();
}
