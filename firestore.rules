rules_version = '2';

// Clients write only their own story views, blocks, preferences and read marks.
// Everything else, roles included, is written by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives suspension and deletion, so the user document decides.
    function isActiveUser() {
      return request.auth != null
        && getCaller().get('deletedAt', null) == null
        && getCaller().get('suspendedAt', null) == null;
    }

    function isActiveOwner(userId) {
      return isActiveUser() && request.auth.uid == userId;
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().hasOnly(fields) && request.resource.data.keys().hasAll(fields);
    }

    function isOptionalId(value) {
      return value == null || (value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}'));
    }

    match /users/{userId} {
      // A suspended user reads this document to learn of the suspension.
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || resource.data.get('deletedAt', null) == null);

      match /storyViews/{storyId} {
        allow read, delete: if isActiveOwner(userId);
        allow create, update: if isActiveOwner(userId)
          && hasExactFields(['storyId', 'tournamentId', 'userId', 'viewedAt'])
          && request.resource.data.storyId == storyId
          && request.resource.data.userId == userId
          && request.resource.data.tournamentId is string
          && request.resource.data.tournamentId.size() <= 128
          && request.resource.data.viewedAt is int;
      }

      match /blocks/{blockedId} {
        allow read, delete: if isActiveOwner(userId);
        allow create, update: if isActiveOwner(userId)
          && !getCaller().isGuest
          && blockedId != userId
          && hasExactFields(['blockerId', 'blockedId', 'createdAt'])
          && request.resource.data.blockerId == userId
          && request.resource.data.blockedId == blockedId
          && request.resource.data.createdAt is int;
      }

      match /notifications/{notificationId} {
        allow read: if isActiveOwner(userId);
        allow update: if isActiveOwner(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && request.resource.data.readAt is int;
      }
    }

    // "My tournaments" lists the caller's memberships across tournaments.
    match /{path=**}/memberships/{membershipId} {
      allow list: if isActiveOwner(resource.data.userId);
    }

    match /tournaments/{tournamentId} {
      function getMembership() {
        return get(/databases/$(database)/documents/tournaments/$(tournamentId)/memberships/$(request.auth.uid)).data;
      }

      function isMember() {
        return isActiveUser() && getMembership().state == 'approved';
      }

      function isOrganizer() {
        return isMember() && getMembership().role == 'organizer';
      }

      function isCaptain(teamId) {
        return isMember()
          && get(/databases/$(database)/documents/tournaments/$(tournamentId)/teams/$(teamId)).data.captainId == request.auth.uid;
      }

      allow get: if isMember();

      match /{collection}/{documentId} {
        allow read: if collection in ['venues', 'teams', 'roster', 'matches', 'events', 'stats', 'announcements'] && isMember();
      }

      match /memberships/{userId} {
        // Matched by id, so that the owner can also listen to a membership that does not exist yet.
        allow get: if isActiveOwner(userId);
        allow read: if isOrganizer();
      }

      match /preferences/{userId} {
        allow get, delete: if isActiveOwner(userId);
        allow create, update: if isActiveOwner(userId)
          && isMember()
          && request.resource.data.keys()
            .hasOnly(['userId', 'tournamentId', 'reminders', 'goals', 'results', 'onlyMyTeam', 'followedTeamId'])
          && request.resource.data.userId == userId
          && request.resource.data.tournamentId == tournamentId
          && request.resource.data.reminders is bool
          && request.resource.data.goals is bool
          && request.resource.data.results is bool
          && request.resource.data.onlyMyTeam is bool
          && isOptionalId(request.resource.data.get('followedTeamId', null));
      }

      match /links/{linkId} {
        allow read: if isOrganizer() || isCaptain(resource.data.teamId);
      }

      match /stories/{storyId} {
        allow read: if isActiveOwner(resource.data.authorId);
      }
    }
  }
}
