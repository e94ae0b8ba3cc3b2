rules_version = '2';

// Whatever is not allowed here is refused. Staff write through the server, like everyone else.
service cloud.firestore {
  match /databases/{database}/documents {
    function account() {
      return get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
    }

    // A token outlives a deactivation by up to an hour, so the member document decides.
    function holdsSession(member) {
      return member.status != 'inactive'
        && !member.mustChangePassword
        && request.auth.token.auth_time >= member.sessionsValidFrom;
    }

    function isAdmitted() {
      return request.auth != null && holdsSession(account());
    }

    function isStaff() {
      return isAdmitted() && request.auth.token.get('role', '') == 'staff' && account().role == 'staff';
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isAdmitted();
    }

    function isText(value, max) {
      return value is string && value.size() <= max;
    }

    function isFilledText(value, max) {
      return isText(value, max) && value.trim().size() > 0;
    }

    function isEmptyOrText(value, max) {
      return value == null || (value is string && value.size() <= max);
    }

    function isEmptyOrWithin(value, min, max) {
      return value == null || (value is number && value >= min && value <= max);
    }

    function isEmptyOrLike(value, pattern) {
      return value == null || value.matches(pattern);
    }

    function isOwnFile(key, folder) {
      return isEmptyOrLike(key, 'members/' + request.auth.uid + '/' + folder + '/[A-Za-z0-9-]{16,64}');
    }

    match /members/{uid} {
      function hasValidPersonal(data) {
        return isFilledText(data.fullName, 100)
          && isText(data.sortKey, 200)
          && isEmptyOrLike(data.get('birthDate', null), '(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && data.get('gender', null) in [null, 'female', 'male', 'other'];
      }

      function hasValidContact(data) {
        return isEmptyOrLike(data.get('phone', null), '[+][1-9][0-9]{5,14}')
          && isText(data.email, 254) && data.email.matches("[a-z0-9_%+'.-]+@([a-z0-9-]+[.])+[a-z0-9-]{2,}");
      }

      function isAddress(address) {
        return address.size() == 4
          && isText(address.line, 200) && isText(address.district, 100)
          && isText(address.city, 100) && isText(address.postcode, 12);
      }

      function isSocial(social) {
        return social.size() == 2
          && social.platform in ['instagram', 'tiktok', 'youtube', 'x', 'facebook', 'vimeo']
          && social.handle.matches('[\\pL\\pM\\pN_.·-]{1,50}');
      }

      function areSocials(all) {
        let count = all.size();
        return all is list && count <= 6
          && (count < 1 || isSocial(all[0])) && (count < 2 || isSocial(all[1])) && (count < 3 || isSocial(all[2]))
          && (count < 4 || isSocial(all[3])) && (count < 5 || isSocial(all[4])) && (count < 6 || isSocial(all[5]));
      }

      function hasValidMeasurements(data) {
        let height = data.get('heightCm', null);
        let shoe = data.get('shoeSize', null);
        return isEmptyOrWithin(height, 100, 230) && (height == null || height == math.floor(height))
          && isEmptyOrWithin(shoe, 20, 55) && (shoe == null || shoe * 2 == math.floor(shoe * 2))
          && isEmptyOrWithin(data.get('weightKg', null), 30, 200)
          && isEmptyOrWithin(data.get('chestCm', null), 40, 200)
          && isEmptyOrWithin(data.get('waistCm', null), 35, 200)
          && isEmptyOrWithin(data.get('hipsCm', null), 40, 200)
          && isEmptyOrWithin(data.get('inseamCm', null), 30, 120)
          && isEmptyOrWithin(data.get('outseamCm', null), 50, 150)
          && isEmptyOrWithin(data.get('neckCm', null), 20, 65)
          && isEmptyOrWithin(data.get('shoulderCm', null), 20, 70)
          && isEmptyOrWithin(data.get('sleeveCm', null), 35, 120)
          && isEmptyOrWithin(data.get('headCm', null), 40, 70)
          && isEmptyOrText(data.get('size', null), 12)
          && isEmptyOrText(data.get('suitSize', null), 12)
          && isEmptyOrText(data.get('braSize', null), 12)
          && isEmptyOrText(data.get('marks', null), 200)
          && isEmptyOrLike(data.get('hairColor', null), 'black|brown|auburn|red|blonde|grey|white|bald|other')
          && isEmptyOrLike(data.get('eyeColor', null), 'brown|hazel|green|blue|grey|amber|black|other');
      }

      // A request may evaluate 1,000 expressions, so only the sections that changed are checked.
      function isValidEdit(data) {
        let changed = data.diff(resource.data).affectedKeys();
        let personal = ['fullName', 'sortKey', 'birthDate', 'gender'];
        let contact = ['phone', 'email'];
        let refreshing = ['measuredAt', 'heightCm', 'chestCm', 'waistCm', 'hipsCm', 'neckCm', 'headCm',
          'size', 'suitSize', 'braSize', 'shoeSize'];
        let measurements = refreshing.concat(['measuredBy', 'weightKg', 'inseamCm', 'outseamCm', 'shoulderCm',
          'sleeveCm', 'hairColor', 'eyeColor', 'marks']);
        let others = ['address', 'socials', 'sizeChart', 'photoKey', 'pushToken', 'updatedAt'];
        return changed.hasOnly(personal.concat(contact).concat(measurements).concat(others))
          && (!changed.hasAny(personal) || hasValidPersonal(data))
          && (!changed.hasAny(contact) || hasValidContact(data))
          && (!changed.hasAny(measurements) || (data.measuredBy == 'member' && hasValidMeasurements(data)))
          && (!changed.hasAny(refreshing) || data.measuredAt == request.time)
          && (!('updatedAt' in changed) || data.updatedAt == request.time)
          && (!('address' in changed) || isAddress(data.address))
          && (!('socials' in changed) || areSocials(data.socials))
          && (!('sizeChart' in changed) || data.sizeChart in [null, 'women', 'men'])
          && (!('photoKey' in changed) || isOwnFile(data.photoKey, 'photo'))
          && (!('pushToken' in changed) || isEmptyOrText(data.pushToken, 4096));
      }

      // Always open to its owner: it is how the app learns of a deactivation or a forced password change.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow read: if isStaff();
      allow update: if request.auth != null && request.auth.uid == uid
        && holdsSession(resource.data) && isValidEdit(request.resource.data);

      match /measurementLog/{id} {
        allow read: if isOwner(uid) || isStaff();
      }
    }

    match /sizeRequests/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }

    match /balances/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }

    match /installmentPlans/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }

    match /notifications/{id} {
      allow read: if isOwner(resource.data.memberId);
    }

    match /projects/{id} {
      allow read: if isStaff() || (isAdmitted() && request.auth.uid in resource.data.memberIds);
    }

    match /shoots/{id} {
      allow read: if isStaff() || (isAdmitted() && request.auth.uid in resource.data.memberIds);
    }

    match /shootAcks/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /contracts/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /offers/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /ledger/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /invitations/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
      // The id is eventId_uid. A member may wait for their own invitation, and learns nothing of anyone else's.
      allow get: if resource == null && isOwner(id.split('_')[1]);
    }

    match /nutrition/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /deletionRequests/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /events/{id} {
      allow read: if isAdmitted();
    }

    match /perks/{id} {
      allow read: if isAdmitted();
    }

    match /bankInfo/{id} {
      allow read: if isAdmitted();
    }

    // Members only ever add to a thread. Its status and the agency's replies are the server's.
    match /threads/{threadId} {
      function threadPath() {
        return /databases/$(database)/documents/threads/$(threadId);
      }

      function isNewFromMember(id, data) {
        return isOwner(data.memberId) && account().role == 'member' && id.matches('[A-Za-z0-9][A-Za-z0-9-]{15,63}');
      }

      function isThread(data) {
        return data.size() == 5
          && isFilledText(data.subject, 200)
          && data.category in ['payment', 'contract', 'profile', 'other']
          && data.status == 'open' && data.updatedAt == request.time;
      }

      function isMessage(data) {
        return data.size() == 6
          && isFilledText(data.text, 2000) && isOwnFile(data.imageKey, 'support')
          && data.threadId == threadId && data.senderRole == 'member' && data.sentAt == request.time;
      }

      allow read: if isStaff() || isOwner(resource.data.memberId);
      // A thread comes in one commit with its first message, which shares its id.
      allow create: if isNewFromMember(threadId, request.resource.data) && isThread(request.resource.data)
        && existsAfter(/databases/$(database)/documents/threads/$(threadId)/messages/$(threadId));

      match /messages/{id} {
        allow read: if isStaff() || isOwner(get(threadPath()).data.memberId);
        allow create: if isNewFromMember(id, request.resource.data) && isMessage(request.resource.data)
          && getAfter(threadPath()).data.memberId == request.auth.uid;
      }
    }
  }
}
