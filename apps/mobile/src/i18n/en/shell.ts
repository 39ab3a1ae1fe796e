export const shell = {
  tab: {
    index: 'Home',
    routines: 'Routines',
    clients: 'Clients',
    programs: 'Programs',
    library: 'Library',
    progress: 'Progress',
    settings: 'Settings',
  },
  goHome: 'Go to Home',
  crash: {
    title: 'Something went wrong',
    message: 'Everything you logged is safe on this device, and a workout in progress is kept.',
    retry: 'Try again',
  },
  notFound: {
    title: 'There is nothing here',
    message: 'The link may be mistyped or out of date.',
  },
} as const;
