match /companies/{companyId} {
  allow get: if isMember(companyId);
}

function sharesMediaInMembers(companyId, id, parent, media) {
  return id == media.uploaderId && media.url == parent.avatarUrl;
}

match /companies/{companyId}/members/{memberId} {
  allow read: if isMember(companyId);
  allow update: if isMember(companyId)
    && memberId == me()
    && changesOnly(['name', 'avatarUrl', 'updatedAt'])
    && incoming().updatedAt == request.time
    && isText(incoming().name, 1, ${LIMITS.nameLength})
    && incoming().name.matches('\\S+( \\S+)*')
    && incoming().name.matches('.*[^\\p{Z}\\p{C}\\p{M}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{ffa0}].*')
    // The audit log tells a member's own rename by its new `writeId`.
    && incoming().writeId != resource.data.get('writeId', '')
    && (incoming().avatarUrl == null || isText(incoming().avatarUrl, 1, 200));
}

match /companies/{companyId}/departments/{departmentId} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/chains/{managerId} {
  allow get: if isMember(companyId) && managerId == me();
}

match /companies/{companyId}/placements/{memberId} {
  allow get: if isMember(companyId) && memberId == me();
}
