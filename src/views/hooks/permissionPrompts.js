/**
 * By permission name. `refusalMessage` is shown with the offer of system settings; permissions without one are granted
 * on a settings page to begin with.
 */
export const PERMISSION_PROMPTS = {
  bluetooth: {
    icon: 'bluetooth',
    title: 'Allow nearby devices?',
    message: 'Earmark needs this to find your earbuds and read their battery.',
    refusalTitle: 'Nearby devices is off',
    refusalMessage: "Earmark can't add, read or find earbuds without it. You can allow it in your phone's settings.",
  },
  notifications: {
    icon: 'bell-ring-outline',
    title: 'Allow notifications?',
    message: 'Alerts arrive as notifications, such as when an earbud runs low.',
    refusalTitle: 'Notifications are off',
    refusalMessage: "Earmark can't alert you without them. You can allow them in your phone's settings.",
  },
  location: {
    icon: 'map-marker-outline',
    title: 'Allow location?',
    message:
      'Earmark saves where your phone is when your earbuds disconnect, and at no other time. It stays on this phone, and approximate location works too.',
    refusalTitle: 'Location is off',
    refusalMessage: "Last seen can't save a place without it. You can allow it in your phone's settings.",
  },
  backgroundLocation: {
    icon: 'map-marker-outline',
    title: 'Keep last seen working after a restart?',
    message:
      'This is optional. Choose "Allow all the time" on the next screen; otherwise last seen waits after each restart until you open Earmark.',
    refusalTitle: 'Location is limited',
    refusalMessage: 'You can choose "Allow all the time" for location in your phone\'s settings.',
  },
  overlay: {
    icon: 'dock-bottom',
    title: 'Show the battery popup?',
    message:
      'To show your levels when you open the case, allow Earmark to display over other apps on the next screen. Without it, they arrive as a notification.',
  },
  unrestrictedBattery: {
    icon: 'battery-heart-outline',
    title: 'Keep Earmark running?',
    message:
      'Some phones stop background apps, which silences alerts and the popup. Turn battery optimization off for Earmark on the next screen.',
  },
};
