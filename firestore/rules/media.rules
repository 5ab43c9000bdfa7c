function isMediaUrl(value) {
  return isText(value, 44, 3000) && value.matches('media:[0-9a-f-]{36}[?][!-~]+');
}

function areMediaUrls(values, most) {
  return values is list
    && values.size() <= most
    && (values.size() == 0
      || (isText(values.join(' '), 44, most * 3000)
        && values.join(' ').matches('(media:[0-9a-f-]{36}[?][!-~]+ ?)+')));
}

// Each kind of parent says whether the uploader wrote it, it names the item, and I may read it.
function isSharedWithMe(companyId, collection, id, parent, media) {
  return ${sharesMediaIn…(companyId, id, parent, media)};
}

function mayReadMedia(companyId, media) {
  let segments = media.parent.split('/');
  return media.uploaderId == me()
    || (segments.size() == 4 && segments[2] == 'comments'
      ? sharesCommentMedia(companyId, segments, media)
      : isSharedWithMe(companyId, segments[0], segments[1],
        segments.size() == 2 ? companyDoc(companyId, segments[0], segments[1]) : messageDoc(companyId, segments[1], segments[3]),
        media));
}

match /companies/{companyId}/media/{mediaId} {
  allow get: if isMember(companyId) && (resource == null || mayReadMedia(companyId, resource.data));
  allow create: if isMember(companyId)
    && hasExactly(['uploaderId', 'parent', 'url', 'thumbnail', 'createdAt'])
    && incoming().uploaderId == me()
    && incoming().createdAt == request.time
    && incoming().parent.matches('(conversations/[^/]{1,200}/messages|[a-zA-Z]{1,40}(/[^/]{1,200}/comments)?)/[^/]{1,200}')
    && isMediaUrl(incoming().url)
    && incoming().url[6:42] == mediaId
    && (incoming().thumbnail == null || (incoming().thumbnail is bytes && incoming().thumbnail.size() <= 512 * 1024));

  match /chunks/{index} {
    allow read: if isMember(companyId) && mayReadMedia(companyId, companyDoc(companyId, 'media', mediaId));
    allow create: if isMember(companyId)
      && companyDoc(companyId, 'media', mediaId).uploaderId == me()
      && hasExactly(['bytes'])
      && incoming().bytes is bytes
      && incoming().bytes.size() <= 512 * 1024
      && index.matches('0|[1-9][0-9]{0,3}')
      && int(index) * 512 * 1024 < ${LIMITS.fileBytes};
  }
}
