// A record that its owner can edit counts its revisions, so that a late retry never undoes an edit.

function isFirstRevision() {
  return incoming().revision == 1
    && isText(incoming().clientId, 1, 64)
    && incoming().createdAt == request.time
    && incoming().updatedAt == request.time;
}

function isLaterRevision() {
  return incoming().revision is int
    && incoming().revision > resource.data.revision
    && incoming().updatedAt == request.time;
}
