rules_version = '2';

// Clients reach only their own preferences. Every other document is denied by
// default and goes through Cloud Functions, whose Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /orgs/{orgId}/preferences/{userId} {
      function hasAccess(user) {
        return user.status == 'active'
          && ((user.role == 'employee' && !user.isAdmin)
            || request.auth.token.get('twoStepVerified', false) == true);
      }

      function isOwner() {
        return request.auth != null
          && request.auth.uid == userId
          && request.auth.token.get('orgId', null) == orgId
          && hasAccess(get(/databases/$(database)/documents/orgs/$(orgId)/users/$(userId)).data);
      }

      function isValidPreferences(data) {
        let categories = ['rota', 'reminders', 'timesheet', 'leave', 'messages',
          'announcements', 'documents', 'reports', 'approvals'];
        let mutedCategories = data.get('mutedCategories', []);
        return data.keys().hasOnly(['appearance', 'faceIdEnabled', 'mutedCategories', 'shiftReminderLeadMin'])
          && data.get('appearance', 'system') in ['system', 'light', 'dark']
          && data.get('faceIdEnabled', false) is bool
          && mutedCategories is list
          && mutedCategories.size() <= categories.size()
          && mutedCategories.hasOnly(categories)
          && data.get('shiftReminderLeadMin', 60) in [15, 30, 60, 120];
      }

      allow get: if isOwner();
      allow create, update: if isOwner() && isValidPreferences(request.resource.data);
    }
  }
}
