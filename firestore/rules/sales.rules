function isOwnSalesRecord(companyId) {
  return isMember(companyId)
    && incoming().ownerId == me()
    && areTermsUpTo(incoming().terms, ${LIMITS.recordTerms});
}

function createsSalesRecord(fields) {
  return hasExactly(fields.concat(['ownerId', 'terms', 'clientId', 'revision', 'createdAt', 'updatedAt']))
    && isFirstRevision();
}

function editsSalesRecord(fields) {
  return resource.data.ownerId == me()
    && changesOnly(fields.concat(['terms', 'revision', 'updatedAt']))
    && isLaterRevision();
}

function isContact(record) {
  return isText(record.name, 1, ${LIMITS.nameLength})
    && isText(record.company, 0, ${LIMITS.nameLength})
    && record.phone.matches('([+][0-9]{4,20})?')
    && isText(record.note, 0, ${LIMITS.textLength});
}

match /companies/{companyId}/leads/{leadId} {
  // Only the server converts a lead, and after that it is closed.
  function isLead() {
    return isOwnSalesRecord(companyId)
      && isContact(incoming())
      && incoming().stage in ['new', 'contacted', 'qualified', 'lost'];
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if isSelfOrAbove(companyId, 'ownerId');
  allow create: if isLead() && createsSalesRecord(['name', 'company', 'phone', 'note', 'stage']);
  allow update: if isLead()
    && editsSalesRecord(['name', 'company', 'phone', 'note', 'stage'])
    && resource.data.stage != 'converted';
}

match /companies/{companyId}/customers/{customerId} {
  function isCustomer() {
    return isOwnSalesRecord(companyId)
      && isContact(incoming())
      && isText(incoming().address, 0, ${LIMITS.titleLength});
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if isSelfOrAbove(companyId, 'ownerId');
  allow create: if isCustomer()
    && createsSalesRecord(['name', 'company', 'phone', 'note', 'address', 'fromLeadId'])
    && incoming().fromLeadId == null;
  allow update: if isCustomer() && editsSalesRecord(['name', 'company', 'phone', 'note', 'address']);
}

match /companies/{companyId}/orders/{orderId} {
  function keeps(field) {
    return resource != null && incoming()[field] == resource.data[field];
  }

  // With room for time zones, and for a device's clock.
  function hasClosed(order) {
    return isTime(order.closedAt) && (keeps('closedAt') || order.closedAt < request.time + duration.value(2, 'd'));
  }

  function isOrder(order) {
    return isOwnSalesRecord(companyId)
      && companyDoc(companyId, 'customers', order.customerId).ownerId == me()
      && isText(order.customerName, 1, ${LIMITS.nameLength})
      && isText(order.title, 0, ${LIMITS.titleLength})
      && order.amount is number
      && order.amount > 0
      && order.amount < ${LIMITS.amount}
      && math.round(order.amount * 100.0) / 100.0 == order.amount
      && (keeps('currency') || order.currency.matches('${CURRENCIES}'))
      && (order.status == 'draft' ? order.closedAt == null : order.status in ['won', 'lost'] && hasClosed(order));
  }

  function orderFields() {
    return ['customerId', 'customerName', 'title', 'amount', 'currency', 'status', 'closedAt'];
  }

  allow get: if isMember(companyId) && resource == null;
  allow read: if isSelfOrAbove(companyId, 'ownerId');
  allow create: if isOrder(incoming()) && createsSalesRecord(orderFields());
  allow update: if isOrder(incoming()) && editsSalesRecord(orderFields());
}

match /companies/{companyId}/salesSummaries/{ownerId} {
  allow read: if isSelfOrAbove(companyId, 'ownerId');
}
