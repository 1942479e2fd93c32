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

    function isAnswers(answers) {
      return answers == null || answers.size() == 3
        && answers.sweetness in ['sweet', 'balanced', 'dry']
        && answers.body in ['light', 'medium', 'rich']
        && answers.character in ['fruity', 'mellow', 'unusual'];
    }

    // Lengths are twice the app's, since a character may take two units here.
    function isOwnEntry(entry) {
      return entry == null || entry.size() == 11
        && (entry.sakeId == null || isText(entry.sakeId, 128))
        && isText(entry.name, 160)
        && isText(entry.brewery, 160)
        && isText(entry.place, 160)
        && isText(entry.note, 4000)
        && (entry.prefecture == null || entry.prefecture.matches('[a-z]{3,9}'))
        && (entry.date == null || entry.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
        && [entry.stars, entry.sweetDry, entry.lightRich].hasOnly([null, 1, 2, 3, 4, 5])
        && entry.createdAt is int;
    }

    // Rules cannot go through a map, so a write changes one item of a page, and names it.
    function changesOnlyLastWritten(group) {
      let before = resource == null ? {} : resource.data.get(group, {});
      return written().get(group, {}).diff(before).affectedKeys().hasOnly([written().lastWritten]);
    }

    match /{collection}/{id} {
      allow read: if collection in ['edition', 'settings', 'menu', 'catalogue', 'scores', 'badgeDefs', 'notices'] && isMember();
      allow read: if collection in ['orders', 'visits', 'passcode', 'cellar', 'till'] && isStaff();
      allow get: if collection in ['users', 'visits', 'lists'] && isSelf(id);
      allow read: if collection in ['orders', 'journals', 'notebooks'] && isSelf(resource.data.userId);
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
        && written().keys().hasOnly(['wantToTry', 'blockedAuthors', 'followedAuthors', 'finishedLessons', 'finderAnswers', 'changedAt'])
        && isIdList('wantToTry')
        && isIdList('blockedAuthors')
        && isIdList('followedAuthors')
        && isIdList('finishedLessons')
        && isAnswers(written().get('finderAnswers', null));
    }

    match /notebooks/{pageId} {
      allow create, update: if isOwnWrite(written().userId)
        && pageId.matches(request.auth.uid + '(_[1-9][0-9]?)?')
        && written().keys().hasOnly(['userId', 'entries', 'notes', 'lastWritten', 'changedAt'])
        && isText(written().lastWritten, 300)
        && changesOnlyLastWritten('entries')
        && changesOnlyLastWritten('notes')
        && isOwnEntry(written().get(['entries', written().lastWritten], null))
        && isText(written().get(['notes', written().lastWritten], ''), 1000)
        && written().get('entries', {}).size() + written().get('notes', {}).size() <= 200;
    }
  }
}
