rules_version = '2';

// A client writes only its own profile, its own assets and the `read` flag of its own
// notifications. Every other write comes from Cloud Functions or the back office, which
// bypass these rules. The limits repeat those in domain/src/input/.
service cloud.firestore {
  match /databases/{database}/documents {
    // A code sign-in resets an unverified account, whose earlier ID tokens last up to an hour.
    function isSignedInAfterReset() {
      let resetPath = /databases/$(database)/documents/accountResets/$(request.auth.uid);
      return !exists(resetPath)
        || request.auth.token.auth_time * 1000 > get(resetPath).data.resetAtMs;
    }

    function isSignedIn() {
      return request.auth != null
        && (request.auth.token.get('email_verified', false) || isSignedInAfterReset());
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isOwner() {
      return isUser(resource.data.userId);
    }

    // Makes "not found" and a replayed delete results instead of permission errors.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    function getRequestPath(requestId) {
      return /databases/$(database)/documents/requests/$(requestId);
    }

    // An update validates only these keys, so a document in which the back office
    // exceeded a limit stays editable.
    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // The pattern counts code points, as the forms do. size() counts an emoji twice.
    function isText(value, maxLength) {
      return value is string && value.matches('(?s).{0,' + string(maxLength) + '}');
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && !value.matches('\\s*');
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalCoordinate(value, maxDegrees) {
      return value == null || (value is number && value >= -maxDegrees && value <= maxDegrees);
    }

    function isAddress(value) {
      return value is map
        && value.keys().hasOnly(['line', 'city', 'postcode', 'lat', 'lng'])
        && isRequiredText(value.line, 200)
        && isRequiredText(value.city, 100)
        && isRequiredText(value.postcode, 20)
        && isOptionalCoordinate(value.get('lat', null), 90)
        && isOptionalCoordinate(value.get('lng', null), 180);
    }

    match /users/{userId} {
      function getEditableKeys() {
        return ['fullName', 'phone', 'address', 'notifyAppointments', 'notifyStatus', 'language'];
      }

      function hasValidFields(user, keys) {
        return (!('fullName' in keys) || isRequiredText(user.fullName, 100))
          && (!('phone' in keys) || user.phone.matches('[+]?[0-9]{7,15}'))
          && (!('address' in keys) || isAddress(user.address))
          && (!('notifyAppointments' in keys) || user.notifyAppointments is bool)
          && (!('notifyStatus' in keys) || user.notifyStatus is bool)
          && (!('language' in keys) || user.get('language', null) in ['en', 'hi', null]);
      }

      function isValidNewUser(user) {
        let createOnlyKeys = ['authId', 'email', 'pushTokens', 'createdAt'];
        return user.keys().hasOnly(getEditableKeys().concat(createOnlyKeys))
          && hasValidFields(user, getEditableKeys())
          && user.authId == userId
          && user.email == request.auth.token.email
          && user.pushTokens == []
          && user.createdAt == request.time;
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId) && isValidNewUser(request.resource.data);
      allow update: if isUser(userId)
        && getChangedKeys().hasOnly(getEditableKeys())
        && hasValidFields(request.resource.data, getChangedKeys());
    }

    match /assets/{assetId} {
      function getEditableKeys() {
        return [
          'type', 'nickname', 'brand', 'model', 'serialNumber', 'installDate', 'locationNote',
          'address', 'serviceIntervalMonths', 'updatedAt'
        ];
      }

      function isAssetType(value) {
        return value in ['ro_system', 'water_dispenser', 'vessel', 'skid', 'level_controller'];
      }

      function isOptionalDate(value) {
        return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
      }

      function isOptionalAddress(value) {
        return value == null || isAddress(value);
      }

      function isOptionalInterval(value) {
        return value == null || (value is int && value >= 1 && value <= 60);
      }

      function hasValidFields(asset, keys) {
        return (!('type' in keys) || isAssetType(asset.type))
          && (!('nickname' in keys) || isRequiredText(asset.nickname, 40))
          && (!('brand' in keys) || isOptionalText(asset.get('brand', null), 80))
          && (!('model' in keys) || isOptionalText(asset.get('model', null), 80))
          && (!('serialNumber' in keys) || isOptionalText(asset.get('serialNumber', null), 80))
          && (!('installDate' in keys) || isOptionalDate(asset.get('installDate', null)))
          && (!('locationNote' in keys) || isOptionalText(asset.get('locationNote', null), 200))
          && (!('address' in keys) || isOptionalAddress(asset.get('address', null)))
          && (!('serviceIntervalMonths' in keys)
            || isOptionalInterval(asset.get('serviceIntervalMonths', null)))
          && (!('updatedAt' in keys) || asset.updatedAt == request.time);
      }

      function isValidNewAsset(asset) {
        return asset.keys().hasOnly(getEditableKeys().concat(['userId', 'createdAt']))
          && hasValidFields(asset, getEditableKeys())
          && asset.createdAt == request.time;
      }

      function hasOpenRequest(asset) {
        let requestId = asset.get('latestRequestId', null);
        return requestId != null
          && exists(getRequestPath(requestId))
          && !(get(getRequestPath(requestId)).data.status in ['completed', 'cancelled']);
      }

      allow get, delete: if isMissingDocument();
      allow read: if isOwner();
      allow create: if isUser(request.resource.data.userId)
        && isValidNewAsset(request.resource.data)
        && !exists(/databases/$(database)/documents/assetTombstones/$(assetId));
      allow update: if isOwner()
        && getChangedKeys().hasOnly(getEditableKeys())
        && hasValidFields(request.resource.data, getChangedKeys());
      allow delete: if isOwner() && !hasOpenRequest(resource.data);
    }

    match /requests/{requestId} {
      allow get: if isMissingDocument();
      allow read: if isOwner();

      match /statusEvents/{eventId} {
        allow read: if isUser(get(getRequestPath(requestId)).data.userId);
      }
    }

    match /bills/{billId} {
      allow get: if isMissingDocument();
      allow read: if isOwner();
    }

    match /giftCards/{giftCardId} {
      allow get: if isMissingDocument();
      allow read: if isOwner();
    }

    match /notifications/{notificationId} {
      allow get: if isMissingDocument();
      allow read: if isOwner();
      allow update: if isOwner()
        && getChangedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /slots/{slotId} {
      allow read: if isSignedIn();
    }

    match /articles/{articleId} {
      allow read: if isSignedIn();
    }

    // Public, because urgent help shows the provider's phone number before sign-in.
    match /settings/provider {
      allow get: if true;
    }
  }
}
