rules_version = '2';

// Whatever is not allowed here is denied. Status, rating, fares and money are written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function getDriver(driverId) {
      return get(/databases/$(database)/documents/drivers/$(driverId)).data;
    }

    // A replaced phone or a closed account keeps a valid token for a while, but may write nothing.
    function isActiveSession(driver) {
      return driver.deletionRequestedAt == null && driver.sessionId == request.auth.token.get('sessionId', null);
    }

    match /drivers/{driverId} {
      function isValidName(name) {
        return name is string && name.trim().size() > 0 && name.size() <= 100 && name.matches('\\P{Cc}+');
      }

      allow get: if isUser(driverId);
      allow update: if isUser(driverId)
        && isActiveSession(resource.data)
        && changesOnly(['name'])
        && isValidName(request.resource.data.name);
    }

    match /presence/{driverId} {
      function hasValidPosition(presence) {
        return isNumberInRange(presence.lat, -90, 90)
          && isNumberInRange(presence.lng, -180, 180)
          && isNumberInRange(presence.heading, 0, 360)
          && presence.cells is list
          && presence.cells.size() <= 7
          && presence.cells.join(' ').matches('[0-9a-z: ]{0,90}');
      }

      // Dispatch relies on this: a driver who is online and has no trip is approved.
      function mayHaveAvailability(presence, driver) {
        return presence.online
          ? driver.status == 'approved' || presence.activeTripId != null
          : presence.activeTripId == null;
      }

      allow get: if isUser(driverId);
      allow update: if isUser(driverId)
        && changesOnly(['online', 'lat', 'lng', 'heading', 'cells', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && request.resource.data.online is bool
        && hasValidPosition(request.resource.data)
        && isActiveSession(getDriver(driverId))
        && mayHaveAvailability(request.resource.data, getDriver(driverId));
    }

    match /runningCosts/{driverId} {
      function isToday(day) {
        let india = request.time + duration.value(330, 'm');
        return day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && int(day.replace('-', '')) == india.year() * 10000 + india.month() * 100 + india.day();
      }

      function isPaise(value) {
        return value is int && isNumberInRange(value, 0, 100000000);
      }

      // Only today's entry may change, so past days keep the costs that they had.
      function changesOnlyToday(costs, previousByDay) {
        let today = costs.byDay[costs.changedDay];
        return costs.keys().hasOnly(['byDay', 'changedDay'])
          && isToday(costs.changedDay)
          && costs.byDay.diff(previousByDay).affectedKeys().hasOnly([costs.changedDay])
          && today.keys().hasOnly(['rentPaise', 'chargingPaise'])
          && isPaise(today.rentPaise)
          && isPaise(today.chargingPaise);
      }

      allow get: if isUser(driverId);
      allow create, update: if isUser(driverId)
        && isActiveSession(getDriver(driverId))
        && changesOnlyToday(request.resource.data, resource == null ? {} : resource.data.byDay);
    }

    match /rideRequests/{requestId} {
      allow read: if isUser(resource.data.riderId);
      allow read: if request.auth != null
        && resource.data.verified == true
        && resource.data.state == 'open'
        && request.auth.uid in resource.data.offeredTo;
    }

    match /rideViews/{requestId} {
      allow read: if isUser(resource.data.riderId);
    }

    match /trips/{tripId} {
      allow read: if isUser(resource.data.driverId);
    }

    match /walletEntries/{entryId} {
      allow read: if isUser(resource.data.driverId);
    }

    match /dailyTotals/{totalsId} {
      allow read: if isUser(resource.data.driverId);
    }

    match /wallets/{driverId} {
      allow get: if isUser(driverId);
    }
  }
}
