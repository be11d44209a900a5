rules_version = '2';

// Only a document's owner writes it: a user owns their profile, a band's current members own its
// songs and setlists, and the leader owns a live session. Roles, tips and guest data are written
// only by Cloud Functions, which bypass these rules. Whatever has no rule here is denied, which
// covers inviteCodes/, guestTokens/ and rateLimits/.
//
// The numeric limits repeat functions/shared/limits.js, because rules cannot import.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function changesOnlyKeys(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // size() counts an emoji twice, so it would refuse texts that the app's schemas accept.
    function countCodePoints(text) {
      return text.replace('(?s).', '-').size();
    }

    function isText(value, maxLength) {
      return value is string && value != '' && countCodePoints(value) <= maxLength;
    }

    function isNullableText(value, maxLength) {
      return value == null || (value is string && countCodePoints(value) <= maxLength);
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isKey(value) {
      return value.matches('[A-G][#b]?m?');
    }

    function isInstrument(value) {
      return value in ['vocals', 'guitar', 'bass', 'keys', 'drums'];
    }

    // The app merges single fields into a user's documents, so most fields may be missing.
    match /users/{userId} {
      function isValidProfile(data) {
        return data.keys().hasOnly([
            'authId', 'displayName', 'language', 'defaultRole', 'spelling', 'theme', 'updatedAt'
          ])
          && data.authId == userId
          && data.updatedAt == request.time
          && (!('displayName' in data) || isText(data.displayName, 40))
          && (!('defaultRole' in data) || isInstrument(data.defaultRole))
          && data.get('language', null) in ['en', 'tr', null]
          && data.get('spelling', 'auto') in ['auto', 'sharps', 'flats']
          && data.get('theme', 'system') in ['dark', 'light', 'system'];
      }

      allow read: if isUser(userId);
      // deleteAccount deletes the profile, together with everything else of the user.
      allow create, update: if isUser(userId) && isValidProfile(request.resource.data);

      match /songPreferences/{songId} {
        function isValidPreference(data) {
          return data.keys().hasOnly([
              'transpose', 'transposeBaseKey', 'capo', 'spelling', 'privateNote', 'updatedAt'
            ])
            && data.updatedAt == request.time
            && isIntInRange(data.get('transpose', 0), -11, 11)
            && (data.get('transposeBaseKey', null) == null || isKey(data.transposeBaseKey))
            && (data.get('capo', null) == null || isIntInRange(data.capo, 0, 11))
            && data.get('spelling', null) in ['sharps', 'flats', null]
            && isNullableText(data.get('privateNote', null), 10000);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidPreference(request.resource.data);
      }
    }

    // The app finds its band with a collection-group query on userId.
    match /{parentPath=**}/memberships/{membershipId} {
      allow list: if isUser(resource.data.userId);
    }

    match /bands/{bandId} {
      // Looked up on every request, so a removed member loses access at once.
      function isMember() {
        return request.auth != null
          && exists(/databases/$(database)/documents/bands/$(bandId)/memberships/$(request.auth.uid));
      }

      function getSessionPath(sessionId) {
        return /databases/$(database)/documents/bands/$(bandId)/sessions/$(sessionId);
      }

      // A session counts as ended after 12 idle hours, as in functions/shared/liveSession.js.
      function isSessionActive(session) {
        return session.state != 'ended'
          && request.time < session.updatedAt + duration.value(12, 'h');
      }

      // The version check stops a save from overwriting an edit that its author has not seen, and
      // other devices query by updatedAt, so it must be the server's time.
      function isValidVersionedWrite(data, contentKeys) {
        let stored = resource == null ? { 'version': 0, 'deletedAt': null } : resource.data;
        return hasExactKeys(data, contentKeys.concat([
            'bandId', 'version', 'updatedAt', 'updatedBy', 'recentMutationIds', 'deletedAt'
          ]))
          && data.bandId == bandId
          && data.version is int
          && data.version == stored.version + 1
          && data.updatedAt == request.time
          && data.updatedBy == request.auth.uid
          && data.deletedAt in [null, request.time, stored.deletedAt]
          && data.recentMutationIds is list
          && data.recentMutationIds.size() <= 20
          // Rules cannot iterate, so the ids are bounded by their total length.
          && data.recentMutationIds.join('').size() <= 20 * 64;
      }

      allow get: if isMember();

      match /memberships/{userId} {
        allow read: if isMember();
        // Creation, deletion and role belong to the server, so nobody can admit or promote themselves.
        allow update: if isUser(userId)
          && changesOnlyKeys(['instrument', 'displayName'])
          && isInstrument(request.resource.data.instrument)
          && isText(request.resource.data.displayName, 40);
      }

      // Songs and setlists have no delete rule: offline devices learn of a deletion from deletedAt.
      // Rules cannot iterate, so readers validate the contents of sections and items.
      match /songs/{songId} {
        function isValidSong(data) {
          return isValidVersionedWrite(data, [
              'title', 'artist', 'key', 'bpm', 'timeSig', 'durationSec', 'capo', 'notes', 'sections'
            ])
            && isText(data.title, 200)
            && isNullableText(data.artist, 200)
            && isKey(data.key)
            && (data.bpm == null || isIntInRange(data.bpm, 20, 300))
            && data.timeSig.matches('[1-9][0-9]?/(1|2|4|8|16|32)')
            && (data.durationSec == null || isIntInRange(data.durationSec, 1, 7200))
            && isIntInRange(data.capo, 0, 11)
            && isNullableText(data.notes, 10000)
            && data.sections.toUtf8().size() <= 200000;
        }

        allow read: if isMember();
        allow create, update: if isMember() && isValidSong(request.resource.data);
      }

      match /setlists/{setlistId} {
        function isValidSetlist(data) {
          return isValidVersionedWrite(data, ['name', 'date', 'venue', 'notes', 'items'])
            && isText(data.name, 200)
            && (data.date == null || data.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
            && isNullableText(data.venue, 200)
            && isNullableText(data.notes, 10000)
            && data.items is list
            && data.items.size() <= 300;
        }

        function isLiveSetlist() {
          let sessionId = get(/databases/$(database)/documents/bands/$(bandId)).data.activeSessionId;
          return sessionId != null
            && get(getSessionPath(sessionId)).data.setlistId == setlistId
            && isSessionActive(get(getSessionPath(sessionId)).data);
        }

        allow read: if isMember();
        // A live session has no copy of the items, so its setlist cannot be deleted.
        allow create, update: if isMember()
          && isValidSetlist(request.resource.data)
          && (request.resource.data.deletedAt == null || !isLiveSetlist());
      }

      match /sessions/{sessionId} {
        function isActiveLeader(session) {
          return isUser(session.leaderId) && isMember() && isSessionActive(session);
        }

        // The deadline refuses a write that a dead connection held back and delivers late.
        function isValidLeaderWrite(before, after) {
          return changesOnlyKeys([
              'state', 'currentItemId', 'currentSongId', 'startedAt', 'breakStartedAt',
              'breakDurationMs', 'playedItems', 'activePollId',
              'version', 'updatedAt', 'lastMutationId', 'deadlineAt'
            ])
            && after.version is int
            && after.version == before.version + 1
            && after.updatedAt == request.time
            && after.deadlineAt >= request.time
            && isText(after.lastMutationId, 64)
            && isNullableText(after.currentItemId, 128)
            && isNullableText(after.currentSongId, 128)
            && after.breakDurationMs is int
            && after.breakDurationMs >= 0
            && after.playedItems is list
            && after.playedItems.size() <= 600;
        }

        // No transition leads to "ended": endLiveSession writes it, and revokes the guest token.
        function isLegalTransition(before, after) {
          let nextStates = {
            'ready': ['ready', 'playing'],
            'playing': ['playing', 'break'],
            'break': ['break', 'playing']
          };
          return after.state in nextStates[before.state];
        }

        // Every device derives its clocks from these timestamps, so they are the server's time.
        function hasValidTimestamps(before, after) {
          let isStarting = before.state == 'ready' && after.state == 'playing';
          let breakStartedAt = before.state == 'break' ? before.breakStartedAt : request.time;
          return after.startedAt == (isStarting ? request.time : before.startedAt)
            && after.breakStartedAt == (after.state == 'break' ? breakStartedAt : null);
        }

        function isPollOpenAfter(pollId) {
          return getAfter(
            /databases/$(database)/documents/bands/$(bandId)/sessions/$(sessionId)/polls/$(pollId)
          ).data.open;
        }

        // With the rules of polls/, this keeps one poll open at a time: the one in activePollId.
        function hasValidActivePoll(before, after) {
          return after.activePollId == before.activePollId
            || ((before.activePollId == null || !isPollOpenAfter(before.activePollId))
              && (after.activePollId == null || isPollOpenAfter(after.activePollId)));
        }

        allow read: if isMember();
        allow update: if isActiveLeader(resource.data)
          && isValidLeaderWrite(resource.data, request.resource.data)
          && isLegalTransition(resource.data, request.resource.data)
          && hasValidTimestamps(resource.data, request.resource.data)
          && hasValidActivePoll(resource.data, request.resource.data);

        match /requests/{requestId} {
          allow read: if isMember();
          allow update: if isActiveLeader(get(getSessionPath(sessionId)).data)
            && changesOnlyKeys(['state'])
            && request.resource.data.state in ['new', 'accepted', 'dismissed'];
        }

        match /polls/{pollId} {
          function areValidOptions(options) {
            return options is list
              && isIntInRange(options.size(), 2, 4)
              && isText(options[0], 200)
              && isText(options[1], 200)
              && (options.size() < 3 || isText(options[2], 200))
              && (options.size() < 4 || isText(options[3], 200));
          }

          function isValidNewPoll(data) {
            return hasExactKeys(data, ['sessionId', 'question', 'options', 'open', 'createdAt'])
              && data.sessionId == sessionId
              && isText(data.question, 120)
              && areValidOptions(data.options)
              && data.open == true
              && data.createdAt == request.time;
          }

          function isActivePollAfter() {
            return getAfter(getSessionPath(sessionId)).data.activePollId == pollId;
          }

          allow read: if isMember();
          allow create: if isActiveLeader(get(getSessionPath(sessionId)).data)
            && isValidNewPoll(request.resource.data)
            && isActivePollAfter();
          // Votes refer to options by index, so closing is the only change that a poll admits.
          allow update: if isActiveLeader(get(getSessionPath(sessionId)).data)
            && changesOnlyKeys(['open'])
            && request.resource.data.open == false
            && !isActivePollAfter();

          match /votes/{deviceHash} {
            allow read: if isMember();
          }
        }

        match /tips/{tipId} {
          allow read: if isMember();
        }
      }
    }
  }
}
