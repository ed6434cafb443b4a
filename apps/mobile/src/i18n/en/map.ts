export const map = {
  showList: 'Show the list',
  showMap: 'Show the map',
  locate: 'Show where I am',
  loading: 'Loading car parks',
  riderPosition: 'Your position',
  cluster: 'Zoom in on %{carParkCount} car parks',
  list: {
    title: 'Car parks',
    emptyTitle: 'No car parks yet',
    emptyMessage: 'We’re getting the first ones ready. Check back soon.',
  },
  notices: {
    unreachable: 'We can’t reach Garbí.',
    outOfDate: 'These car parks are from %{time} and may be out of date.',
    tilesFailed: 'The street map didn’t load.',
    tilesFailedMessage: 'You can still choose a car park and reserve.',
  },
  location: {
    allow: 'Allow location',
    notNow: 'Not now',
    titles: {
      undetermined: 'Share your location',
      denied: 'Garbí can’t see your location',
      blocked: 'Location is off for Garbí',
      approximate: 'Garbí needs your precise location',
      services_off: 'Your phone’s location is off',
    },
    purposes: {
      findCarParks: 'We use it to show the nearest motorbikes and how long the walk is.',
      startTrip: 'We use it to check that you’re at the car park.',
    },
    instructions: {
      blocked: 'Allow it in Settings.',
      approximate: 'Turn on precise location in Settings.',
      services_off: 'Turn it on in Settings.',
    },
  },
  banner: {
    reservation: '%{plate} is held for you',
    expired: { title: 'Your reservation has expired', subtitle: 'Reserve again at %{carParkName}' },
    unlocking: 'Unlock %{plate}',
    ending: 'Finishing your trip',
    none: { title: 'Finish signing up', subtitle: 'Add your licence to start riding' },
    pending_review: { title: 'We’re checking your licence', subtitle: 'We’ll email you when it’s done' },
    rejected: { title: 'Your licence needs another look', subtitle: 'See why and send it again' },
    mandate: {
      none: { title: 'One step left', subtitle: 'Set up payment to reserve' },
      pending: { title: 'Payment is almost ready', subtitle: 'Check your direct debit' },
      failed: { title: 'Your direct debit failed', subtitle: 'Set it up again to keep riding' },
    },
  },
};
