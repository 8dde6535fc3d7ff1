export default {
  title: 'Settings',
  notes: 'Notes',
  sort: 'Default sort',
  sortBy: { modified: 'Modified', created: 'Created', title: 'Title' },
  checkedToBottom: 'Checked items to bottom',
  confirmDelete: 'Confirm before delete',
  keepDeleted: 'Keep deleted notes for 30 days',
  privacy: 'Privacy',
  promise: 'No ads. No tracking.',
  promiseDetail: 'All data stays on this device.',
  permissions: {
    title: 'Permissions',
    summary: 'What is used, and why',
    asked: 'Asked for when you need it',
    android: 'For reminders on Android',
    never: 'Never used',
    RECORD_AUDIO: {
      name: 'Microphone',
      why: 'Records audio notes. Asked for the first time you tap Record.',
    },
    POST_NOTIFICATIONS: {
      name: 'Notifications',
      why: 'Shows your reminders. Asked for the first time you save one.',
    },
    folder: {
      name: 'Folder access',
      why: 'Saves the files you export, only in the folder you pick. Asked for each time.',
    },
    SCHEDULE_EXACT_ALARM: {
      name: 'Alarms and reminders',
      why: 'Rings a reminder on the minute. With this off, it may ring late.',
    },
    RECEIVE_BOOT_COMPLETED: {
      name: 'Run at start-up',
      why: 'Sets your reminders again after the phone restarts.',
    },
    WAKE_LOCK: {
      name: 'Keep awake',
      why: 'Wakes the phone just long enough to show a reminder.',
    },
    network: {
      name: 'Internet, location, contacts and camera',
      why: 'The app never goes online, and never asks for any of these.',
    },
    cloud: {
      name: 'Cloud backup and device transfer',
      why: "Your notes are left out of the phone's cloud backup and of transfers to a new phone. Save your own copy before you change phones or remove the app.",
    },
  },
};
