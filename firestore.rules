rules_version = '2';

// Whatever is not allowed here is the server's alone. docs/security.md has the overview.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is calling

    // Only our own functions mint custom tokens, and only they set the `device` claim.
    function isSignedInAs(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function devicePath() {
      return /databases/$(database)/documents/accounts/$(request.auth.uid)/devices/$(request.auth.token.device);
    }

    // A token stays valid for up to an hour after sign-out. Its device record does not.
    function isLiveDeviceOf(uid) {
      return isSignedInAs(uid) && exists(devicePath());
    }

    function holdsParentRole() {
      return get(devicePath()).data.parentUntil > request.time.toMillis();
    }

    function mayActFor(childId) {
      let device = get(devicePath()).data;
      return device.role != 'child' || device.childId == childId;
    }

    // What is written

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function keeps(field) {
      return !(field in changed());
    }

    // Rules cannot count characters as people see them, so each may take up to 20 code units.
    function isText(value, characters) {
      return value is string && value.size() <= characters * 20 && value.trim().size() > 0;
    }

    function isWholeNumber(value, max) {
      return value is int && value >= 1 && value <= max;
    }

    // Rules have no loops. Only a list of one-line strings comes back the same when joined and split.
    function isSetOf(values, max, pattern) {
      return values is list
        && values.size() <= max
        && values.toSet().size() == values.size()
        && values.join('\n').split('\n') == values
        && values.join('\n').matches(pattern + '(\n' + pattern + ')*');
    }

    function idPattern() {
      return '[0-9a-fA-F-]{36}';
    }

    // The ids in domain/pictures.ts.
    function isPicture(value) {
      return value.matches(
        'fox|whale|owl|panda|lion|tiger|koala|bear|monkey|frog|penguin|unicorn|dinosaur|dragon|octopus|'
        + 'dolphin|butterfly|ladybird|bee|hedgehog|robot|rocket|rainbow|sunflower|bed|broom|basket|'
        + 'teddyBear|plate|sponge|bin|recycling|bucket|bubbles|cooking|trolley|plant|seedling|leaves|'
        + 'window|sofa|house|car|letterbox|box|tools|lightBulb|key|toothbrush|tooth|bath|shower|soap|'
        + 'toilet|tShirt|socks|shoe|coat|mirror|alarmClock|sleep|cereal|apple|broccoli|water|medicine|'
        + 'glasses|muscle|backpack|books|openBook|pencil|memo|abacus|letters|lunchBox|sandwich|bus|laptop|'
        + 'microscope|globe|scissors|piano|guitar|violin|drum|palette|football|basketball|tennis|swimming|'
        + 'ballet|martialArts|bicycle|skateboard|puzzle|dog|cat|fish|rabbit|hamster|parrot|turtle|horse|'
        + 'chicken|paws|iceCream|pancakes|pizza|burger|cupcake|cookie|chocolate|lollipop|popcorn|'
        + 'videoGame|television|phone|headphones|dice|gift|coin|shoppingBags|balloon|cinema|tent|beach|'
        + 'playground|ferrisWheel|ticket|bowling|iceSkate|zoo|museum|tree|train|kite|castle|star|'
        + 'glowingStar|sparkles|heart|loveLetter|hug|clap|trophy|medal|crown|gem|graduationCap|fire|'
        + 'partyPopper|target|sunrise|sun|moon|cloud|calendar|hourglass|bell|lock|envelope|chart|printer|'
        + 'thermometer|wave'
      );
    }

    match /accounts/{uid} {
      allow get: if isLiveDeviceOf(uid);

      match /devices/{deviceId} {
        allow read: if isLiveDeviceOf(uid);
        // A signed-out device may still see that its own record is gone.
        allow get: if isSignedInAs(uid) && request.auth.token.device == deviceId;
      }
    }

    match /families/{familyId} {
      function isOwner() {
        return request.auth != null
          && isLiveDeviceOf(get(/databases/$(database)/documents/families/$(familyId)).data.ownerIdentity);
      }

      function parentEdits(fields) {
        return isOwner() && holdsParentRole() && changed().hasOnly(fields);
      }

      function isValidFamily(family) {
        return isText(family.name, 40)
          && family.palette in ['meadow', 'harbour', 'blossom', 'honey', 'heather']
          && family.language in ['en', 'fr', 'es', 'nl'];
      }

      allow get: if isLiveDeviceOf(resource.data.ownerIdentity);
      allow update: if parentEdits(['name', 'palette', 'language']) && isValidFamily(request.resource.data);

      match /{collection}/{id} {
        allow read: if collection in [
          'children', 'tasks', 'occurrences', 'summaries', 'rewards',
          'requests', 'ledger', 'moments', 'prefs', 'parents'
        ] && isOwner();
      }

      match /children/{childId} {
        function childEdits(fields) {
          return isOwner() && mayActFor(childId) && changed().hasOnly(fields);
        }

        function isGoal(rewardId) {
          return rewardId == null || (rewardId.matches(idPattern())
            && exists(/databases/$(database)/documents/families/$(familyId)/rewards/$(rewardId)));
        }

        function isValidChild(child) {
          return isText(child.name, 20)
            && child.pictureView is bool
            && isPicture(child.icon)
            && child.color.matches('#[0-9A-Fa-f]{6}')
            && (keeps('goalRewardId') || isGoal(child.goalRewardId));
        }

        allow update: if (childEdits(['icon', 'color', 'goalRewardId'])
            || parentEdits(['icon', 'color', 'goalRewardId', 'name', 'pictureView']))
          && isValidChild(request.resource.data);
      }

      match /rewards/{rewardId} {
        function isLimit(limit) {
          return limit.keys().hasOnly(['times', 'per'])
            && isWholeNumber(limit.times, 20)
            && limit.per in ['day', 'week'];
        }

        function isValidReward(reward) {
          return isText(reward.title, 40)
            && isPicture(reward.icon)
            && isWholeNumber(reward.cost, 10000)
            && reward.active is bool
            && (reward.childIds == null || isSetOf(reward.childIds, 12, idPattern()))
            && (reward.limit == null || isLimit(reward.limit));
        }

        allow update: if parentEdits(['title', 'icon', 'cost', 'active', 'childIds', 'limit'])
          && isValidReward(request.resource.data);
      }

      match /prefs/notifications {
        function areTokens(tokens) {
          return tokens == [] || (isSetOf(tokens, 100, '.+') && tokens.join('').size() <= 30000);
        }

        function areValidPrefs(prefs) {
          return prefs.onReport is bool
            && prefs.onRequest is bool
            && prefs.byEmail is bool
            && (prefs.dailyReminder == null || prefs.dailyReminder.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
            && areTokens(prefs.deviceTokens);
        }

        allow update: if parentEdits(['onReport', 'onRequest', 'byEmail', 'dailyReminder', 'deviceTokens'])
          && areValidPrefs(request.resource.data);
      }
    }
  }
}
