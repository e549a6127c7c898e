rules_version = '2';

// Anything that no block allows is denied. Field limits mirror the schemas in core/src.
// No client deletes a document: rows are soft-deleted, and the server purges them.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isActiveAccount() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/accountDeletions/$(request.auth.uid));
    }

    function isOwner(uid) {
      return isActiveAccount() && request.auth.uid == uid;
    }

    // Subscription

    function getEntitlement(uid) {
      return get(/databases/$(database)/documents/users/$(uid)/entitlements/current).data;
    }

    function isEntitled(uid) {
      let entitlement = getEntitlement(uid);
      return entitlement.active && entitlement.expiresAt > request.time.toMillis();
    }

    // An item created offline before the expiry is accepted for seven days after it.
    function canCreatePaidItem(uid, createdAt) {
      return isEntitled(uid)
        || (createdAt <= getEntitlement(uid).expiresAt
          && request.time < timestamp.value(getEntitlement(uid).expiresAt) + duration.value(7, 'd')
          && request.time.toMillis() >= getEntitlement(uid).expiresAt);
    }

    // The standard card is free. These ids mirror content/cardItems.
    function isStandardTarget(id) {
      return id in ['suicide', 'self-harm', 'quit-therapy', 'alcohol-or-drugs',
        'sadness', 'fear', 'anger', 'shame', 'guilt', 'joy'];
    }

    function isStandardActivity(id) {
      return id in ['medication', 'sleep'];
    }

    function isStarterItem(uid, listName, id) {
      return id in getAfter(/databases/$(database)/documents/users/$(uid)).data[listName];
    }

    // Sharing. Only the server writes providers, grants, assignments and sent copies.

    // A claim stays in an ID token for up to an hour, so the provider's record must name the caller too.
    function isProvider(providerId) {
      return isActiveAccount()
        && providerId == request.auth.token.providerId
        && get(/databases/$(database)/documents/providers/$(request.auth.token.providerId))
          .data.portalAccountId == request.auth.uid;
    }

    function getCallerGrant(uid) {
      return get(/databases/$(database)/documents/users/$(uid)/shareGrants/$(request.auth.token.providerId)).data;
    }

    function hasActiveGrant(uid, scope) {
      return isProvider(request.auth.token.providerId)
        && getCallerGrant(uid).status == 'active'
        && getCallerGrant(uid).scopes[scope]
        && !getCallerGrant(uid).isPaused
        && isEntitled(uid)
        && !exists(/databases/$(database)/documents/accountDeletions/$(uid));
    }

    function canReadLiveRow(uid, scope) {
      return hasActiveGrant(uid, scope)
        && getCallerGrant(uid).live
        && resource.data.date >= getCallerGrant(uid).startDate
        && resource.data.deletedAt == null;
    }

    function canReadSentCopy(uid, scope) {
      return hasActiveGrant(uid, scope)
        && !getCallerGrant(uid).live
        && scope in getCallerGrant(uid).sentAt
        && resource.data.date >= getCallerGrant(uid).startDate;
    }

    // Field types

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isRating(value, maximum) {
      return value == null || isInteger(value, 0, maximum);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isId(value) {
      return value is string && value.matches('[\\w-]{1,128}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isOrder(value) {
      return isInteger(value, 0, 1000000);
    }

    // The phone corrects these instants to the server's clock; five minutes covers the error.
    function isEditTime(value) {
      return isInteger(value, 0, request.time.toMillis() + 300000);
    }

    function hasDateFormat(value) {
      return value is string && value.matches('\\d{4}-\\d{2}-\\d{2}');
    }

    function hasOptionalDateFormat(value) {
      return value == null || hasDateFormat(value);
    }

    // The first time zone to reach a date, UTC+14, reaches it less than a day before UTC.
    function isDate(value) {
      return hasDateFormat(value)
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]))
          <= request.time + duration.value(1, 'd');
    }

    function isTimeOfDay(value) {
      return value is string && value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }

    function isOptionalTimeOfDay(value) {
      return value == null || isTimeOfDay(value);
    }

    function isListOf(value, allowedValues, maxSize) {
      return value is list && value.size() <= maxSize && value.hasOnly(allowedValues);
    }

    function isWeekdayList(value) {
      return isListOf(value, [0, 1, 2, 3, 4, 5, 6], 7);
    }

    // Rules cannot loop, so the items' combined length stands in for a limit on each.
    function isTextList(value, maxSize, maxItemLength) {
      return value is list && value.size() <= maxSize
        && value.join('').size() <= value.size() * maxItemLength;
    }

    function isSkillModule(value) {
      return value in ['mindfulness', 'distressTolerance', 'emotionRegulation', 'interpersonalEffectiveness'];
    }

    // A field that an earlier release does not write is read with get() and its default.
    function hasTargetDetails(row) {
      return row.kind in ['urge', 'thought', 'feeling', 'behaviour']
        && row.isSafetyRelated is bool
        && row.get('isTherapyInterfering', false) is bool;
    }

    function hasActivityDetails(row) {
      return row.unit in ['toggle', 'minutes'] && row.get('displayUnit', null) in [null, 'hours'];
    }

    // Rows

    // A purged row is a tombstone, whose deletedAt is 0. Writing over one creates the row again.
    function isNewRow() {
      return resource == null || resource.data.deletedAt == 0;
    }

    function isUnchanged(field) {
      return isNewRow() || request.resource.data[field] == resource.data[field];
    }

    // Rules cannot loop, so the values are padded and summed: only integers sum to an integer.
    function hasOnlyIntegerValues(fieldUpdatedAt) {
      let times = fieldUpdatedAt.values().concat([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
      return fieldUpdatedAt.size() <= 16
        && (times[0] + times[1] + times[2] + times[3] + times[4] + times[5] + times[6] + times[7]
          + times[8] + times[9] + times[10] + times[11] + times[12] + times[13] + times[14]
          + times[15]) is int;
    }

    // A new token starts with the syncedAt of the version that the phone merged with, or 0 for none.
    // Release 1.0 writes in a transaction instead, and passes on whichever token it has read.
    function isCurrentWriteToken(token) {
      return isText(token, 40)
        && (isNewRow()
          || token in ['', resource.data.get('writeToken', '')]
          || token.split(':')[0] == string(resource.data.syncedAt.toMillis()));
    }

    function isOwnRowWrite(uid, id, fields) {
      let row = request.resource.data;
      return isOwner(uid)
        && row.keys().hasOnly(fields.concat(['id', 'userId', 'createdAt', 'updatedAt', 'deletedAt',
          'syncedAt', 'fieldUpdatedAt', 'textEditIds', 'writeToken']))
        && isText(row.get('textEditIds', ''), 1000)
        && isCurrentWriteToken(row.get('writeToken', ''))
        && row.id == id
        && isId(id)
        && row.userId == uid
        && row.syncedAt == request.time
        && isEditTime(row.createdAt)
        && isUnchanged('createdAt')
        && isEditTime(row.updatedAt)
        && (resource == null || row.updatedAt >= resource.data.updatedAt)
        && (row.deletedAt == null || (isEditTime(row.deletedAt) && row.deletedAt > 0))
        && row.fieldUpdatedAt.keys().hasOnly(fields.concat(['deletedAt']))
        && hasOnlyIntegerValues(row.fieldUpdatedAt);
    }

    function isEntryItem(row, itemId) {
      return isDate(row.date)
        && row.entryId == row.date
        && row.id == row.date + '_' + itemId
        && isRequiredText(row.label, 60);
    }

    match /users/{uid} {
      function isStarterList(field) {
        return isTextList(request.resource.data[field], 5, 128)
          && request.resource.data[field].hasAll(resource.data[field]);
      }

      function isValidUser(row) {
        return isOwnRowWrite(uid, uid, ['authId', 'displayName', 'timezone', 'onboardingDone',
            'therapyDay', 'groupDay', 'treatmentStartDate', 'homeworkReminderTime',
            'agendaReminderTime', 'starterTargetIds', 'starterActivityIds'])
          && row.authId == uid
          && row.deletedAt == null
          && isOptionalText(row.displayName, 60)
          && isRequiredText(row.timezone, 64)
          && row.onboardingDone is bool
          && isRating(row.therapyDay, 6)
          && isRating(row.get('groupDay', null), 6)
          && hasOptionalDateFormat(row.get('treatmentStartDate', null))
          && isOptionalTimeOfDay(row.get('homeworkReminderTime', null))
          && isOptionalTimeOfDay(row.get('agendaReminderTime', null))
          && isStarterList('starterTargetIds')
          && isStarterList('starterActivityIds');
      }

      allow get: if isOwner(uid);
      allow update: if isValidUser(request.resource.data);

      match /{collection}/{id} {
        allow read: if isOwner(uid) && collection in [
          'skills', 'cardSkills', 'targets', 'activities',
          'diaryEntries', 'entryTargets', 'entrySkills', 'entryActivities',
          'journalEntries', 'crisisItems', 'safetyPlanItems', 'assessmentResponses', 'quizAttempts',
          'meditationSessions', 'meditationFavorites', 'hiddenMeditations', 'homeworkItems',
          'sessionTopics', 'pinnedWorksheets', 'unmergedTexts', 'reminders', 'affirmationSchedules',
          'entitlements', 'assessmentAssignments', 'shareGrants', 'voiceLinks'];
      }

      // Provider reads

      match /{collection}/{id} {
        allow read: if canReadLiveRow(uid, {
          'diaryEntries': 'card',
          'entryTargets': 'card',
          'entrySkills': 'card',
          'entryActivities': 'card',
          'journalEntries': 'journal',
          'assessmentResponses': 'assessments'
        }[collection]);
      }

      match /assessmentAssignments/{id} {
        allow read: if hasActiveGrant(uid, 'assessments')
          && resource.data.providerId == request.auth.token.providerId
          && resource.data.deletedAt == null;
      }

      // The analytics copies are whole cards, from which only the server computes aggregates.
      match /sentCopies/{providerId}/{scope}/{id} {
        allow read: if providerId == request.auth.token.providerId
          && scope in ['card', 'journal', 'assessments']
          && canReadSentCopy(uid, scope);
      }

      // Card configuration

      match /skills/{id} {
        function isValidSkill(row) {
          return isOwnRowWrite(uid, id,
              ['module', 'name', 'explanation', 'practiceIdeas', 'isCustom', 'ownerId', 'archived'])
            && isSkillModule(row.module)
            && isRequiredText(row.name, 60)
            && isText(row.explanation, 5000)
            && isTextList(row.practiceIdeas, 20, 300)
            && row.isCustom == true
            && row.ownerId == uid
            && row.archived is bool
            && (!isNewRow() || canCreatePaidItem(uid, row.createdAt));
        }
        allow create, update: if isValidSkill(request.resource.data);
      }

      match /cardSkills/{id} {
        function isValidCardSkill(row) {
          return isOwnRowWrite(uid, id, ['skillId', 'order', 'active'])
            && row.skillId == id
            && isOrder(row.order)
            && row.active is bool;
        }
        allow create, update: if isValidCardSkill(request.resource.data);
      }

      match /targets/{id} {
        function isValidTarget(row) {
          return isOwnRowWrite(uid, id,
              ['kind', 'label', 'isSafetyRelated', 'isTherapyInterfering', 'active', 'order'])
            && hasTargetDetails(row)
            && isRequiredText(row.label, 60)
            && row.active is bool
            && isOrder(row.order)
            && (!isNewRow()
              || isStandardTarget(id)
              || isStarterItem(uid, 'starterTargetIds', id)
              || canCreatePaidItem(uid, row.createdAt));
        }
        allow create, update: if isValidTarget(request.resource.data);
      }

      match /activities/{id} {
        function isValidActivity(row) {
          return isOwnRowWrite(uid, id, ['label', 'unit', 'displayUnit', 'active', 'order'])
            && isRequiredText(row.label, 60)
            && hasActivityDetails(row)
            && row.active is bool
            && isOrder(row.order)
            && (!isNewRow()
              || isStandardActivity(id)
              || isStarterItem(uid, 'starterActivityIds', id)
              || canCreatePaidItem(uid, row.createdAt));
        }
        allow create, update: if isValidActivity(request.resource.data);
      }

      // Cards

      match /diaryEntries/{id} {
        function isValidDiaryEntry(row) {
          return isOwnRowWrite(uid, id, ['date', 'mood', 'note', 'source', 'clearedAt',
              'replacedAt', 'isImported', 'isFinished', 'hasMergedText'])
            && row.date == id
            && isDate(row.date)
            && isRating(row.mood, 5)
            && isOptionalText(row.note, 5000)
            && row.source in ['app', 'voice', 'merged']
            && row.get('isImported', false) is bool
            && row.get('isFinished', false) is bool
            && (row.clearedAt == null || isEditTime(row.clearedAt))
            && (row.get('replacedAt', null) == null || isEditTime(row.replacedAt))
            && row.get('hasMergedText', false) is bool;
        }
        allow create, update: if isValidDiaryEntry(request.resource.data);
      }

      match /entryTargets/{id} {
        function isOptionalRaise(raise) {
          return raise == null
            || (raise.keys().hasOnly(['rating', 'raisedAt', 'cardRating'])
              && isRating(raise.rating, 5)
              && isEditTime(raise.raisedAt)
              && isRating(raise.cardRating, 5));
        }

        function isValidEntryTarget(row) {
          return isOwnRowWrite(uid, id, ['entryId', 'date', 'label', 'targetId', 'kind',
              'isSafetyRelated', 'isTherapyInterfering', 'rating', 'acted', 'count', 'lastRaise'])
            && isEntryItem(row, row.targetId)
            && hasTargetDetails(row)
            && isRating(row.rating, 5)
            && isOptionalRaise(row.get('lastRaise', null))
            && (row.acted == null || row.acted is bool)
            && (row.get('count', null) == null || isInteger(row.count, 1, 999));
        }
        allow create, update: if isValidEntryTarget(request.resource.data);
      }

      match /entrySkills/{id} {
        // A client can discard check-ins along with a replaced card, but never add one.
        function hasNoNewCheckIn(checkIns) {
          return isNewRow()
            ? checkIns == []
            : isListOf(checkIns, resource.data.voiceCheckIns, resource.data.voiceCheckIns.size());
        }

        function isValidEntrySkill(row) {
          return isOwnRowWrite(uid, id,
              ['entryId', 'date', 'label', 'skillId', 'module', 'rating', 'voiceCheckIns'])
            && isEntryItem(row, row.skillId)
            && isSkillModule(row.module)
            && isRating(row.rating, 7)
            && hasNoNewCheckIn(row.voiceCheckIns);
        }
        allow create, update: if isValidEntrySkill(request.resource.data);
      }

      match /entryActivities/{id} {
        function isValidEntryActivity(row) {
          return isOwnRowWrite(uid, id,
              ['entryId', 'date', 'label', 'activityId', 'unit', 'displayUnit', 'value'])
            && isEntryItem(row, row.activityId)
            && hasActivityDetails(row)
            && isRating(row.value, 1440);
        }
        allow create, update: if isValidEntryActivity(request.resource.data);
      }

      // Journal and crisis

      match /journalEntries/{id} {
        function isValidJournalEntry(row) {
          return isOwnRowWrite(uid, id, ['date', 'kind', 'title', 'body', 'mood',
              'worksheetId', 'worksheetAnswers', 'targetId', 'hasMergedText'])
            && isDate(row.date)
            && row.kind in ['freeText', 'chainAnalysis']
            && isText(row.title, 80)
            && isText(row.body, 100000)
            && isRating(row.mood, 5)
            && isOptionalId(row.get('worksheetId', null))
            && isOptionalText(row.get('worksheetAnswers', null), 60000)
            && isOptionalId(row.get('targetId', null))
            && row.get('hasMergedText', false) is bool;
        }
        allow create, update: if isValidJournalEntry(request.resource.data);
      }

      match /pinnedWorksheets/{id} {
        allow create, update: if isOwnRowWrite(uid, id, ['entryDate'])
          && hasDateFormat(request.resource.data.entryDate);
      }

      match /crisisItems/{id} {
        function isValidCrisisItem(row) {
          return isOwnRowWrite(uid, id, ['title', 'steps', 'contact', 'builtIn', 'order'])
            && isRequiredText(row.title, 80)
            && isText(row.steps, 5000)
            && isOptionalText(row.contact, 40)
            && row.builtIn == false
            && isOrder(row.order)
            && (!isNewRow() || canCreatePaidItem(uid, row.createdAt));
        }
        allow create, update: if isValidCrisisItem(request.resource.data);
      }

      match /safetyPlanItems/{id} {
        function isValidSafetyPlanItem(row) {
          return isOwnRowWrite(uid, id,
              ['step', 'text', 'contact', 'isTherapist', 'coachingHours', 'order'])
            && row.step in ['warningSigns', 'copingStrategies', 'distractions', 'supporters',
              'professionals', 'environment']
            && isRequiredText(row.text, 300)
            && isOptionalText(row.contact, 40)
            && row.get('isTherapist', null) in [null, true, false]
            && isOptionalText(row.get('coachingHours', null), 120)
            && isOrder(row.order);
        }
        allow create, update: if isValidSafetyPlanItem(request.resource.data);
      }

      // Practice

      match /assessmentResponses/{id} {
        // Rules cannot loop, so the list is padded to the longest instrument and summed by index.
        function sumAnswers(answers) {
          let values = answers.concat([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
          return values[0] + values[1] + values[2] + values[3] + values[4]
            + values[5] + values[6] + values[7] + values[8] + values[9]
            + values[10] + values[11] + values[12] + values[13] + values[14]
            + values[15] + values[16] + values[17] + values[18] + values[19];
        }

        function matchesAssignment(row) {
          let assignment = get(
            /databases/$(database)/documents/users/$(uid)/assessmentAssignments/$(row.assignmentId)).data;
          return row.assignedBy == assignment.providerId && row.assessmentId == assignment.assessmentId;
        }

        function isValidAssessmentResponse(row) {
          return isOwnRowWrite(uid, id, ['date', 'assessmentId', 'answers', 'total', 'difficulty',
              'assignedBy', 'assignmentId', 'completedAt'])
            && isDate(row.date)
            && isUnchanged('date')
            && isListOf(row.answers, row.assessmentId == 'pcl-5' ? [0, 1, 2, 3, 4] : [0, 1, 2, 3], 20)
            && row.answers.size() == {'phq-9': 9, 'gad-7': 7, 'pcl-5': 20}[row.assessmentId]
            && row.total == sumAnswers(row.answers)
            && isRating(row.difficulty, 3)
            && (row.assignmentId == null ? row.assignedBy == null : matchesAssignment(row))
            && row.completedAt is int;
        }
        allow create, update: if isValidAssessmentResponse(request.resource.data);
      }

      match /quizAttempts/{id} {
        function isValidQuizAttempt(row) {
          return isOwnRowWrite(uid, id, ['date', 'module', 'score', 'questionIds', 'answers', 'takenAt'])
            && isDate(row.date)
            && isUnchanged('date')
            && isSkillModule(row.module)
            && isInteger(row.score, 0, 10)
            && isTextList(row.questionIds, 10, 128)
            && row.questionIds.size() == 10
            && isListOf(row.answers, [0, 1, 2, 3], 10)
            && row.answers.size() == 10
            && row.takenAt is int;
        }
        allow create, update: if isValidQuizAttempt(request.resource.data);
      }

      match /meditationSessions/{id} {
        function isValidMeditationSession(row) {
          return isOwnRowWrite(uid, id,
              ['date', 'meditationId', 'title', 'durationSec', 'listenedSec', 'startedAt', 'completed'])
            && isDate(row.date)
            && isUnchanged('date')
            && isId(row.meditationId)
            && isRequiredText(row.title, 200)
            && isInteger(row.durationSec, 0, 86400)
            && isRating(row.get('listenedSec', null), 86400)
            && row.startedAt is int
            && row.completed is bool;
        }
        allow create, update: if isValidMeditationSession(request.resource.data);
      }

      match /meditationFavorites/{id} {
        allow create, update: if isOwnRowWrite(uid, id, ['meditationId'])
          && request.resource.data.meditationId == id;
      }

      match /hiddenMeditations/{id} {
        allow create, update: if isOwnRowWrite(uid, id, ['meditationId'])
          && request.resource.data.meditationId == id;
      }

      // Preparation for group and therapy. No provider can read these.

      match /homeworkItems/{id} {
        function isValidHomeworkItem(row) {
          return isOwnRowWrite(uid, id,
              ['date', 'kind', 'contentId', 'title', 'dueDate', 'completedDate', 'journalEntryId'])
            && isDate(row.date)
            && isUnchanged('date')
            && row.kind in ['worksheet', 'lesson', 'custom']
            && isOptionalId(row.contentId)
            && isRequiredText(row.title, 200)
            && hasDateFormat(row.dueDate)
            && hasOptionalDateFormat(row.completedDate)
            && isOptionalId(row.journalEntryId);
        }
        allow create, update: if isValidHomeworkItem(request.resource.data);
      }

      match /sessionTopics/{id} {
        function isValidSessionTopic(row) {
          return isOwnRowWrite(uid, id, ['text', 'sourceDate', 'journalEntryId'])
            && isRequiredText(row.text, 500)
            && hasOptionalDateFormat(row.sourceDate)
            && isOptionalId(row.journalEntryId);
        }
        allow create, update: if isValidSessionTopic(request.resource.data);
      }

      // Sync

      match /unmergedTexts/{id} {
        function isValidUnmergedText(row) {
          return isOwnRowWrite(uid, id, ['source', 'sourceDate', 'text', 'isHtml'])
            && isId(row.source)
            && hasOptionalDateFormat(row.sourceDate)
            && isText(row.text, 100000)
            && row.isHtml is bool;
        }
        allow create, update: if isValidUnmergedText(request.resource.data);
      }

      // Reminders

      match /reminders/{id} {
        function isValidReminder(row) {
          return isOwnRowWrite(uid, id, ['type', 'time', 'days', 'message', 'enabled'])
            && row.type in ['diary', 'meditation', 'affirmation', 'custom']
            && isTimeOfDay(row.time)
            && isWeekdayList(row.days)
            && row.days.size() > 0
            && isOptionalText(row.message, 200)
            && row.enabled is bool
            && (row.type in ['diary', 'meditation']
              || (!isNewRow() && row.type == resource.data.type)
              || canCreatePaidItem(uid, row.fieldUpdatedAt.get('type', row.createdAt)));
        }
        allow create, update: if isValidReminder(request.resource.data);
      }

      match /affirmationSchedules/{id} {
        // Each added affirmation per day is a new paid reminder; keeping or lowering the count is free.
        function isValidAffirmationSchedule(row) {
          return isOwnRowWrite(uid, id, ['perDay', 'windowStart', 'windowEnd', 'quietDays'])
            && id == 'current'
            && isInteger(row.perDay, 0, 3)
            && isTimeOfDay(row.windowStart)
            && isTimeOfDay(row.windowEnd)
            && isWeekdayList(row.quietDays)
            && (row.perDay <= (isNewRow() ? 0 : resource.data.perDay)
              || canCreatePaidItem(uid, row.fieldUpdatedAt.get('perDay', row.createdAt)));
        }
        allow create, update: if isValidAffirmationSchedule(request.resource.data);
      }
    }

    // Portal

    match /providers/{providerId} {
      allow get: if isProvider(providerId);
    }

    // The client list is a collection group query. A paused grant stays in it.
    match /{path=**}/shareGrants/{id} {
      allow read: if isProvider(resource.data.providerId) && resource.data.status == 'active';
    }

    // Catalogues

    match /{catalogue}/{id} {
      allow read: if catalogue in
          ['skills', 'crisisItems', 'quizQuestions', 'assessments', 'affirmations', 'meditations']
        && isActiveAccount();
    }
  }
}
