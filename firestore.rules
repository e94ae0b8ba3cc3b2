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

    function holdsStaffSession(member) {
      return member.role == 'staff' && holdsSession(member);
    }

    function isStaff() {
      return request.auth != null && request.auth.token.get('role', '') == 'staff' && holdsStaffSession(account());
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

    // Comparing anything but a number is an error, which refuses the write.
    function isEmptyOrWithin(value, min, max) {
      return value == null || value >= min && value <= max;
    }

    function isEmptyOrWhole(value, min, max) {
      return value == null || value is int && value >= min && value <= max;
    }

    function isEmptyOrInHalves(value, min, max) {
      return value == null || value >= min && value <= max && value * 2 == math.floor(value * 2);
    }

    function isEmptyOrLike(value, pattern) {
      return value == null || value.matches(pattern);
    }

    function isOwnFile(key, folder) {
      return isEmptyOrLike(key, 'members/' + request.auth.uid + '/' + folder + '/[A-Za-z0-9-]{16,64}');
    }

    match /members/{uid} {
      // One line with a letter in it, and nothing that hides or reorders what is shown.
      function isName(value) {
        return isText(value, 100) && value.matches('.*\\pL.*')
          && value.matches('[^\\p{Cc}\\x{115F}\\x{1160}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}\\x{3164}\\x{FFA0}]+');
      }

      function isBirthDate(day) {
        return day == null || (day.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && int(day[0:4]) <= request.time.year());
      }

      function isPhone(value) {
        return isEmptyOrLike(value, '[+][1-9][0-9]{5,14}');
      }

      function isEmail(value) {
        return isText(value, 254) && value.matches("[a-z0-9_%+'.-]+@([a-z0-9-]+[.])+[a-z0-9-]{2,}");
      }

      function hasValidPersonal(data) {
        return isName(data.fullName) && isFilledText(data.sortKey, 200) && isBirthDate(data.get('birthDate', null))
          && data.get('gender', null) in [null, 'female', 'male', 'other'];
      }

      function hasValidContact(data) {
        return isPhone(data.get('phone', null)) && isEmail(data.email);
      }

      function isGuardian(guardian) {
        return guardian == null || (guardian.size() == 3 && (guardian.name == '' || isName(guardian.name))
          && isPhone(guardian.phone) && (guardian.email == null || isEmail(guardian.email)));
      }

      // Whatever is stored may stay, so an entry that these rules do not know blocks no edit.
      function hasChoices(data, field, options) {
        let chosen = data.get(field, []);
        return chosen is list && chosen.size() <= 30 && chosen.removeAll(resource.data.get(field, [])).hasOnly(options);
      }

      function hasValidWork(data) {
        let showreel = data.get('showreelUrl', null);
        return hasChoices(data, 'talents', ['model', 'actor', 'host', 'dancer'])
          && hasChoices(data, 'spokenLanguages', ['turkish', 'english', 'german', 'french', 'spanish', 'italian',
            'russian', 'arabic', 'persian', 'kurdish'])
          && hasChoices(data, 'skills', ['dance', 'singing', 'instrument', 'voiceOver', 'swimming', 'riding',
            'driving', 'martialArts', 'yoga', 'tennis', 'football', 'skiing'])
          && isEmptyOrText(showreel, 2008) && isEmptyOrLike(showreel, 'https://[^\\s<>"]+');
      }

      function isPolaroid(picture) {
        return picture == null || (picture.size() == 2 && picture.key != null && isOwnFile(picture.key, 'polaroid')
          && picture.takenAt <= request.time);
      }

      function arePolaroids(all) {
        return all.diff(resource.data.get('polaroids', {})).affectedKeys().hasOnly(['face', 'half', 'full', 'hairUp', 'side'])
          && isPolaroid(all.get('face', null)) && isPolaroid(all.get('half', null)) && isPolaroid(all.get('full', null))
          && isPolaroid(all.get('hairUp', null)) && isPolaroid(all.get('side', null));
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
        let added = all.removeAll(resource.data.socials);
        let count = added.size();
        return all is list && all.size() <= 6
          && (count < 1 || isSocial(added[0])) && (count < 2 || isSocial(added[1])) && (count < 3 || isSocial(added[2]))
          && (count < 4 || isSocial(added[3])) && (count < 5 || isSocial(added[4])) && (count < 6 || isSocial(added[5]));
      }

      function hasValidMeasurements(data, kept) {
        return ('heightCm' in kept || isEmptyOrWhole(data.heightCm, 100, 230))
          && ('shoeSize' in kept || isEmptyOrInHalves(data.shoeSize, 20, 55))
          && ('weightKg' in kept || isEmptyOrWithin(data.weightKg, 30, 200))
          && ('chestCm' in kept || isEmptyOrWithin(data.chestCm, 40, 200))
          && ('waistCm' in kept || isEmptyOrWithin(data.waistCm, 35, 200))
          && ('hipsCm' in kept || isEmptyOrWithin(data.hipsCm, 40, 200))
          && ('inseamCm' in kept || isEmptyOrWithin(data.inseamCm, 30, 120))
          && ('outseamCm' in kept || isEmptyOrWithin(data.outseamCm, 50, 150))
          && ('neckCm' in kept || isEmptyOrWithin(data.neckCm, 20, 65))
          && ('shoulderCm' in kept || isEmptyOrWithin(data.shoulderCm, 20, 70))
          && ('sleeveCm' in kept || isEmptyOrWithin(data.sleeveCm, 35, 120))
          && ('headCm' in kept || isEmptyOrWithin(data.headCm, 40, 70))
          && ('jeansWaist' in kept || isEmptyOrWhole(data.jeansWaist, 20, 60))
          && ('jeansLength' in kept || isEmptyOrWhole(data.jeansLength, 24, 42))
          && ('size' in kept || isEmptyOrLike(data.size, '.{1,12}'))
          && ('suitSize' in kept || isEmptyOrLike(data.suitSize, '.{1,12}'))
          && ('braSize' in kept || isEmptyOrLike(data.braSize, '.{1,12}'))
          && ('marks' in kept || isEmptyOrLike(data.marks, '.{1,200}'))
          && ('hairColor' in kept || isEmptyOrLike(data.hairColor, 'black|brown|auburn|red|blonde|grey|white|bald|other'))
          && ('eyeColor' in kept || isEmptyOrLike(data.eyeColor, 'brown|hazel|green|blue|grey|amber|black|other'));
      }

      function hasValidDetails(data, changed) {
        let personal = ['fullName', 'sortKey', 'birthDate', 'gender'];
        let contact = ['phone', 'email'];
        let work = ['talents', 'spokenLanguages', 'skills', 'showreelUrl'];
        let others = ['address', 'socials', 'guardian', 'sizeChart', 'photoKey', 'polaroids', 'pushToken', 'language', 'updatedAt'];
        return changed.hasOnly(personal.concat(contact).concat(work).concat(others))
          && (!changed.hasAny(personal) || hasValidPersonal(data))
          && (!changed.hasAny(contact) || hasValidContact(data))
          && (!changed.hasAny(work) || hasValidWork(data))
          && (!('guardian' in changed) || isGuardian(data.guardian))
          && (!('polaroids' in changed) || arePolaroids(data.polaroids))
          && (!('address' in changed) || isAddress(data.address))
          && (!('socials' in changed) || areSocials(data.socials))
          && (!('sizeChart' in changed) || data.sizeChart in [null, 'women', 'men', 'children'])
          && (!('language' in changed) || data.language in ['tr', 'en'])
          && (!('photoKey' in changed) || isOwnFile(data.photoKey, 'photo'))
          && (!('pushToken' in changed) || isEmptyOrText(data.pushToken, 4096));
      }

      function isYoungerThan(years, birthDate) {
        let now = request.time;
        return birthDate != null
          && int(birthDate.replace('-', '')) > (now.year() - years) * 10000 + now.month() * 100 + now.day();
      }

      // A small child may be under the least height and shoe size.
      function confirmsSizes(data) {
        return data.measuredAt == request.time && data.confirmedBy == 'member'
          && !(null in [data.chestCm, data.waistCm, data.hipsCm, data.size])
          && (!(null in [data.get('heightCm', null), data.get('shoeSize', null)]) || isYoungerThan(6, data.birthDate));
      }

      // A request may evaluate 1,000 expressions, so only what changed is checked.
      function isValidEdit(data, changed) {
        let measurements = ['measuredBy', 'heightCm', 'weightKg', 'chestCm', 'waistCm', 'hipsCm', 'size', 'shoeSize',
          'inseamCm', 'outseamCm', 'neckCm', 'shoulderCm', 'sleeveCm', 'headCm', 'jeansWaist', 'jeansLength',
          'suitSize', 'braSize', 'hairColor', 'eyeColor', 'marks'].toSet();
        let edited = changed.difference(['measuredAt', 'confirmedBy'].toSet());
        let details = edited.difference(measurements);
        return (edited == changed || confirmsSizes(data))
          && (details == edited
            || (data.measuredBy == 'member' && hasValidMeasurements(data, measurements.difference(changed))))
          && (!changed.hasAny(['braSize', 'birthDate']) || data.get('braSize', null) == null
            || !isYoungerThan(18, data.get('birthDate', null)))
          && data.updatedAt == request.time
          && (details.hasOnly(['updatedAt']) || hasValidDetails(data, details));
      }

      // Always open to its owner: it is how the app learns of a deactivation or a forced password change.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow read: if isStaff();
      allow update: if request.auth != null && request.auth.uid == uid
        && holdsSession(resource.data)
        && isValidEdit(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());

      match /measurementLog/{id} {
        allow read: if isOwner(uid) || isStaff();
      }

      match /ownProjects/{id} {
        allow read: if isOwner(uid);
      }
    }

    match /freshnessRequests/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }

    // Closed to its own member, even one who has since joined the staff.
    match /staffNotes/{uid} {
      allow get: if isStaff() && request.auth.uid != uid;
    }

    match /agency/{id} {
      allow get: if id == 'contact' && isAdmitted();
    }

    match /rosterIndex/{id} {
      allow get: if isStaff();
    }

    match /imports/{id} {
      allow read: if isStaff();
    }

    match /rosterParts/{id} {
      allow read: if isStaff();
    }

    match /rosterPhotos/{id} {
      allow read: if isStaff();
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

    // A project's list of members would show who has been released. Each has a copy without it in ownProjects.
    match /projects/{id} {
      allow read: if isStaff();
    }

    // A shoot holds everyone's status. A member's own copy of it is in their booking.
    match /shoots/{id} {
      allow read: if isStaff();
    }

    match /bookings/{id} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
      // The id is shootId_uid. A member may wait for their own booking, and learns nothing of anyone else's.
      allow get: if resource == null && isOwner(id.split('_')[1]);
    }

    match /daysOff/{id} {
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

    match /outbox/{id} {
      allow read: if isStaff();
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

    // Each thread or message adds one to its counter in the same commit. The sweep removes a counter after an hour.
    match /allowances/{id} {
      function isCounted(data, most) {
        return data.size() == 3 && isText(data.spentOn, 200)
          && data.count == (resource == null ? 0 : resource.data.count) + 1 && data.count <= most;
      }

      allow get: if isOwner(resource.data.memberId);
      allow create, update: if isOwner(request.resource.data.memberId)
        && ((id == 'threads_' + request.auth.uid && isCounted(request.resource.data, 10))
          || (id == 'messages_' + request.auth.uid && isCounted(request.resource.data, 120)));
    }

    // Members only ever add to a thread. Its status and the agency's replies are the server's.
    match /threads/{threadId} {
      function threadPath() {
        return /databases/$(database)/documents/threads/$(threadId);
      }

      function isNewFromMember(id, data) {
        return isOwner(data.memberId) && account().role == 'member' && id.matches('[A-Za-z0-9][A-Za-z0-9-]{15,63}');
      }

      function spendsAllowance(kind, created) {
        let counter = /databases/$(database)/documents/allowances/$(kind + '_' + request.auth.uid);
        return getAfter(counter).data.spentOn == created;
      }

      function isThread(data) {
        return data.size() == 6
          && isFilledText(data.subject, 200)
          && data.category in ['payment', 'contract', 'profile', 'other']
          && data.status == 'open' && data.updatedAt == request.time && data.waitingSince == request.time;
      }

      function isMessage(data) {
        return data.size() == 6
          && isFilledText(data.text, 2000) && isOwnFile(data.imageKey, 'support')
          && data.threadId == threadId && data.senderRole == 'member' && data.sentAt == request.time;
      }

      allow read: if isStaff() || isOwner(resource.data.memberId);
      // A thread comes in one commit with its first message, which shares its id.
      allow create: if isNewFromMember(threadId, request.resource.data) && isThread(request.resource.data)
        && spendsAllowance('threads', 'threads/' + threadId)
        && existsAfter(/databases/$(database)/documents/threads/$(threadId)/messages/$(threadId));

      match /messages/{id} {
        allow read: if isStaff() || isOwner(get(threadPath()).data.memberId);
        allow create: if isNewFromMember(id, request.resource.data) && isMessage(request.resource.data)
          && getAfter(threadPath()).data.memberId == request.auth.uid
          && (id == threadId || spendsAllowance('messages', 'threads/' + threadId + '/messages/' + id));
      }
    }
  }
}
