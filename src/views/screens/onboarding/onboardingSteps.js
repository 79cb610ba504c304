export const FEATURE_STEPS = [
  {
    key: 'battery',
    title: 'Know the charge before you leave',
    message: 'Left, right and case at a glance, with a warning before the music stops.',
  },
  {
    key: 'finder',
    title: 'Follow the signal to a lost earbud',
    message: 'Walk around while Earmark tells you whether you are getting closer.',
  },
  {
    key: 'lastSeen',
    title: 'See where you last had them',
    message: 'Choose to save the place where they disconnect. It stays on this phone.',
  },
];

/** Each key is a permission name, and the order is that of the requests. */
export const PERMISSION_STEPS = [
  {
    key: 'bluetooth',
    title: 'Let Earmark see nearby earbuds',
    message: 'The Nearby devices permission lets Earmark find your earbuds and read their battery.',
    allowLabel: 'Allow nearby devices',
  },
  {
    key: 'notifications',
    title: 'Get a warning while there is still time',
    message: 'Notifications tell you when an earbud runs low and when the case is full.',
    allowLabel: 'Allow notifications',
  },
];
