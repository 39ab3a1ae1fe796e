export const settings = {
  title: 'Settings',
  version: 'Rackside {{version}}',
  editName: 'Edit name',
  training: 'Training',
  units: 'Units',
  rest: {
    title: 'Default rest',
    label: 'Rest (seconds)',
    hint: 'For exercises that you add from now on. Routines keep the rest they have.',
  },
  gear: 'Bar and plates',
  trainingMaxes: 'Training maxes',
  notifications: {
    label: 'Notifications',
    rest: 'When a rest ends while you are in another app',
    restAndCoach: 'When a rest ends in the background, or your coach makes a change',
    undecided: {
      message: 'Rackside needs your permission to notify you on this device.',
      remedy: 'Allow notifications',
    },
    denied: {
      message: 'This device is blocking notifications from Rackside. Allow them in its settings.',
      remedy: 'Open system settings',
    },
    alarms: {
      message: 'Android may delay the end of a rest unless Rackside is allowed to set alarms.',
      remedy: 'Open Alarms & reminders',
    },
  },
  coaching: 'Coaching',
  shareCode: 'Share code',
  yourCoach: 'Your coach',
  unlink: 'Unlink {{name}}',
  linkCoach: 'Link a coach',
  data: 'Your data',
  importAndExport: 'Import and export',
  account: 'Account',
  password: {
    title: 'Change password',
    current: 'Current password',
    forgotten: 'Forgot it? Sign out, then sign in with a code to set a new one.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    synced: 'Your training is on the server, and comes back when you sign in again.',
    unsent_one:
      '{{count}} record has not reached the server. It stays on this device until you sign in here again.',
    unsent_other:
      '{{count}} records have not reached the server. They stay on this device until you sign in here again.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone',
    goes: 'Your workouts, routines, programs, exercises, images and body weights are erased from the server and from this device.',
    others: {
      athlete: 'Any coach you have linked loses access at once.',
      coach: 'Your clients keep their history and the programs that you assigned them.',
    },
    exportFirst: 'Export my data first',
    confirm: 'Confirm by typing {{word}}',
    action: 'Delete my account',
    done: 'Your account has been deleted',
  },
} as const;
