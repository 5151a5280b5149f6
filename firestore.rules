rules_version = '2';

// Whatever is not allowed here is refused, so a collection that only the server uses needs no
// entry. Cloud Functions and the admin commands use the Admin SDK, which rules do not bind.
// docs/data.md has the same permissions as a table.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Role and suspension come from the user document, since a claim lags by up to an hour.
    // A deleted account has none, which refuses a token that outlives it.
    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isModerator() {
      return request.auth != null && account().role == 'moderator';
    }

    function mayWriteAs(uid) {
      return isCaller(uid) && hasPassed(account().get('suspendedUntil', null));
    }

    function hasPassed(time) {
      return time == null || time <= request.time;
    }

    // Tags and reports are named `{subject}_{uid}`, which allows a fan one for each subject.
    function isNamedForCaller(id) {
      return request.auth != null && id.split('_')[id.split('_').size() - 1] == request.auth.uid;
    }

    // Fields

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasAll(fields) && incoming().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    // Firestore reserves ids of the form __x__. A trigger that wrote to one would fail at every retry.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}') && !value.matches('__.*__');
    }

    function isLabel(value) {
      return isText(value, 0, 200);
    }

    function isIsoTime(value) {
      return isText(value, 20, 30) && value.matches('\\d{4}-\\d\\d-\\d\\dT.+');
    }

    function isWebUrl(value) {
      return isText(value, 1, 4096) && value.matches('(?i)https?://.+');
    }

    // What every fan reads, and only the server writes

    match /sources/{id} { allow read; }
    match /articles/{id} { allow read; }
    match /clusters/{id} { allow read; }
    match /topics/{id} { allow read; }
    match /games/{id} { allow read; }
    match /weeks/{id} { allow read; }
    match /videos/{id} { allow read; }
    match /catalogue/{id} { allow read; }
    match /status/{id} { allow read; }

    // What only moderators read

    match /feedback/{id} { allow read: if isModerator(); }
    match /sourceHealth/{id} { allow read: if isModerator(); }
    match /moderationQueue/{id} { allow read: if isModerator(); }
    match /moderationLog/{id} { allow read: if isModerator(); }

    // A fan's account

    match /users/{uid} {
      allow get: if isCaller(uid);
      allow update: if mayWriteAs(uid)
        && changesOnly(['displayName'])
        // Only completeProfile sets the first name, because it also records acceptance of the terms.
        && resource.data.displayName is string
        && isText(incoming().displayName, 3, 20)
        && incoming().displayName.matches('[^\\pC\\pZ]+( [^\\pC\\pZ]+)*');

      // A removal is stored as a tombstone, never as a deletion, so that the fan's other devices
      // learn of it from the same query that brings them every other change.
      function isSynced(removed, fields) {
        return hasExactly(fields.concat(['removed', 'revision', 'changeIds', 'updatedAt']))
          && incoming().removed == removed
          && incoming().revision is int
          // A device that has not seen the latest change cannot write over it.
          && incoming().revision > (resource == null ? 0 : resource.data.revision)
          && incoming().changeIds is list
          && incoming().changeIds.size() <= 8
          && isText(incoming().changeIds.join(''), 1, 8 * 64)
          && incoming().updatedAt == request.time;
      }

      function writesTombstone() {
        return mayWriteAs(uid) && isSynced(true, []);
      }

      function writesEntry(fields) {
        return mayWriteAs(uid) && isSynced(false, fields);
      }

      match /follows/{topicId} {
        allow read: if isCaller(uid);
        allow create, update: if writesTombstone();
        allow create, update: if writesEntry(['userId', 'topicId', 'notify', 'createdAt'])
          && incoming().userId == uid
          && incoming().topicId == topicId
          && incoming().notify is bool
          && isIsoTime(incoming().createdAt);
      }

      match /savedStories/{clusterId} {
        allow read: if isCaller(uid);
        allow create, update: if writesTombstone();
        allow create, update: if writesEntry([
            'userId', 'clusterId', 'savedAt', 'cachedTitle', 'cachedUrl', 'articleId',
            'sourceId', 'sourceName', 'summary', 'imageUrl', 'publishedAt'
          ])
          && incoming().userId == uid
          && incoming().clusterId == clusterId
          && isIsoTime(incoming().savedAt)
          && isText(incoming().cachedTitle, 1, 1000)
          && isWebUrl(incoming().cachedUrl)
          && isLabel(incoming().articleId)
          && isLabel(incoming().sourceId)
          && isLabel(incoming().sourceName)
          && isText(incoming().summary, 0, 2000)
          && (incoming().imageUrl == null || isWebUrl(incoming().imageUrl))
          && isIsoTime(incoming().publishedAt);
      }

      match /sourceBlocks/{sourceId} {
        allow read: if isCaller(uid);
        allow create, update: if writesTombstone();
        allow create, update: if writesEntry(['userId', 'sourceId', 'sourceName', 'createdAt'])
          && incoming().userId == uid
          && incoming().sourceId == sourceId
          && isLabel(incoming().sourceName)
          && isIsoTime(incoming().createdAt);
      }

      match /userBlocks/{blockedId} {
        allow read: if isCaller(uid);
        allow create, update: if writesTombstone();
        allow create, update: if writesEntry(['blockerId', 'blockedId', 'blockedName', 'createdAt'])
          && incoming().blockerId == uid
          && incoming().blockedId == blockedId
          && blockedId != uid
          && isLabel(incoming().blockedName)
          && isIsoTime(incoming().createdAt);
      }

      match /mutes/{id} {
        allow read: if isCaller(uid);
        allow create, update: if writesTombstone();
        allow create, update: if writesEntry(['userId', 'kind', 'value', 'createdAt'])
          && incoming().userId == uid
          && incoming().kind in ['word', 'topic', 'set']
          && isText(incoming().value, 1, 200)
          && isIsoTime(incoming().createdAt);
      }
    }

    // What fans say

    match /tags/{id} {
      allow get: if isNamedForCaller(id);
      allow list: if isCaller(resource.data.userId);
      allow create, update: if mayWriteAs(incoming().userId)
        && hasExactly(['userId', 'clusterId', 'type', 'createdAt'])
        && isId(incoming().clusterId)
        && id == incoming().clusterId + '_' + request.auth.uid
        && incoming().type in ['like', 'must_read', 'rumor', 'biased', 'outdated']
        && incoming().createdAt == request.time;
      allow delete: if isNamedForCaller(id) && mayWriteAs(request.auth.uid);
    }

    // The server's record that a tag is in its cluster's count.
    match /countedTags/{id} {
      allow get: if isNamedForCaller(id);
    }

    match /comments/{id} {
      // The queue looks for its comment before it sends it, so that a replay posts it only once.
      allow get: if request.auth != null && resource == null;
      allow read: if resource.data.status == 'visible'
        || isCaller(resource.data.authorId)
        || isModerator();
      allow create: if mayWriteAs(incoming().authorId)
        && hasExactly(['clusterId', 'authorId', 'authorName', 'body', 'createdAt', 'status', 'reportCount'])
        && isId(id)
        && isId(incoming().clusterId)
        && incoming().authorName is string
        && incoming().authorName == account().displayName
        && isText(incoming().body, 1, 1000)
        && incoming().body.trim() != ''
        && incoming().createdAt == request.time
        && incoming().status == 'visible'
        && incoming().reportCount == 0;
      // Deleting leaves an empty comment behind, or a late replay would post it again.
      allow update: if mayWriteAs(resource.data.authorId)
        && changesOnly(['status', 'body'])
        && incoming().status == 'deleted'
        && incoming().body == '';
    }

    match /reports/{id} {
      allow get: if isNamedForCaller(id);
      allow read: if isCaller(resource.data.reporterId) || isModerator();
      allow create: if mayWriteAs(incoming().reporterId)
        && hasExactly(['commentId', 'reporterId', 'reason', 'createdAt', 'status'])
        && isId(incoming().commentId)
        && id == incoming().commentId + '_' + request.auth.uid
        && incoming().reason in ['spam', 'abuse', 'offtopic', 'other']
        && incoming().createdAt == request.time
        && incoming().status == 'open'
        && get(/databases/$(database)/documents/comments/$(incoming().commentId)).data.authorId != request.auth.uid;
    }
  }
}
