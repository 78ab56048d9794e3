export const notifications = {
  notifications: {
    title: 'Notifications',
    channelName: 'Sessions and passes',
    unread: 'unread',
    new: 'New',
    emptyTitle: 'All quiet',
    emptyText: 'Changes to your sessions, refunds and news will appear here.',
    settings: 'Notification settings',
    allow: 'Allow notifications',
    allowText: 'Your phone will ask once.',
    enableInSettings: 'Enable in settings',
    toggles: {
      notifyReminders: {
        title: 'Booking reminders',
        text: '2 hours before a session',
      },
      notifyNews: {
        title: 'News',
        text: 'When the school posts',
      },
      notifyExpiry: {
        title: 'Pass expiry',
        text: 'A week before, and at 1 session left',
      },
    },
  },
  reminders: {
    sessionTitle: 'Volleyball at {{time}}',
    expiryTitle: 'Your pass ends in a week',
    expiryText_one: 'Use your last session by {{date}}.',
    expiryText_other: 'Use your {{count}} sessions by {{date}}.',
    lastSessionText: 'Your pass “{{name}}” is almost used up.',
  },
} as const;
