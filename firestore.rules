rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions write everything that is not an owner's own preference.
service cloud.firestore {
  match /databases/{database}/documents {
    function claimedRole() {
      return request.auth == null ? null : request.auth.token.get('role', null);
    }

    function profile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // The claim alone opens the menu and one's own records: a look-up would double the cost of every read.
    function isMember() {
      return claimedRole() in ['guest', 'staff', 'admin'];
    }

    function isSelf(userId) {
      return isMember() && request.auth.uid == userId;
    }

    // A token outlives a demotion by up to an hour, so the user's record must agree with it.
    function isStaff() {
      return claimedRole() in ['staff', 'admin'] && profile().role in ['staff', 'admin'] && profile().deletedAt == null;
    }

    function written() {
      return request.resource.data;
    }

    // A deleted account's token must not put anything back.
    function isOwnWrite(userId) {
      return isSelf(userId) && written().changedAt == request.time && profile().deletedAt == null;
    }

    function isText(value, max) {
      return value is string && value.size() <= max;
    }

    function isIdList(field) {
      let ids = written().get(field, []);
      return ids is list && ids.size() <= 2000 && ids.join(',').matches('([A-Za-z0-9_-]{1,128}(,|$))*');
    }

    match /{collection}/{id} {
      allow read: if collection in ['edition', 'settings', 'menu', 'catalogue', 'scores', 'badgeDefs', 'notices'] && isMember();
      allow read: if collection in ['orders', 'visits', 'passcode', 'cellar'] && isStaff();
      allow get: if collection in ['users', 'visits', 'progress', 'lists'] && isSelf(id);
      allow read: if collection in ['orders', 'history', 'ratings', 'notes'] && isSelf(resource.data.userId);
    }

    match /users/{userId} {
      allow update: if isOwnWrite(userId)
        && written().diff(resource.data).affectedKeys().hasOnly(['locale', 'notifyOrders', 'notifyContent', 'changedAt'])
        && written().locale in ['ja', 'en']
        && written().notifyOrders is bool
        && written().notifyContent is bool;
    }

    match /lists/{userId} {
      allow create, update: if isOwnWrite(userId)
        && written().keys().hasOnly(['wantToTry', 'blockedAuthors', 'changedAt'])
        && isIdList('wantToTry')
        && isIdList('blockedAuthors');
    }

    match /notes/{entryId} {
      allow create, update: if isOwnWrite(written().userId)
        && get(/databases/$(database)/documents/history/$(entryId)).data.userId == request.auth.uid
        && written().keys().hasOnly(['userId', 'text', 'changedAt'])
        // 500 characters, of which any may take two units here.
        && isText(written().text, 1000);
    }
  }
}
