export const profile = {
  title: 'Profile',
  edit: 'Edit',
  editTitle: 'Edit profile',
  setup: {
    title: 'Set up your profile',
    message: 'So that our technician can find you and call ahead.',
    account: 'Signed in as {{email}}',
    submit: 'Save and continue',
  },
  form: {
    fullName: 'Full name',
    phone: 'Phone',
    address: 'Service address',
    save: 'Save profile',
    saved: 'Profile saved.',
    offline: 'Connect to the internet to save.',
  },
  pin: {
    add: 'Use my location',
    hint: 'Optional. A pin helps the technician find your door.',
    locating: 'Finding your location…',
    set: 'Location pin set',
    remove: 'Remove pin',
    addressChanged: 'You changed the address. Remove the pin if it no longer matches.',
    openSettings: 'Open settings',
    errors: {
      denied: 'Location access is off. The address you type is enough.',
      timeout:
        'Finding your location took too long. Try again near a window, or just type the address.',
      unavailable:
        'Your location is not available. Check that location is on, or just type the address.',
    },
  },
  verification: {
    title: 'Verify your e-mail',
    message: 'Open the link we sent you to get reminders and updates by e-mail.',
    resend: 'Resend',
    sent: 'We sent a link to {{email}}.',
  },
  preferences: {
    notifyAppointments: 'Appointment reminders',
    notifyStatus: 'Status updates',
    offline: 'Connect to the internet to change notifications.',
  },
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  languages: {
    en: 'English',
    hi: 'हिन्दी',
  },
  legal: {
    termsUrl: 'Terms of service',
    privacyPolicyUrl: 'Privacy policy',
  },
  signOut: {
    inProgress: 'Signing out…',
    title: 'Sign out and lose changes?',
    message_one:
      '{{count}} change to your assets has not synced. Signing out deletes it from this phone.',
    message_other:
      '{{count}} changes to your assets have not synced. Signing out deletes them from this phone.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deletion: {
    action: 'Request account deletion',
    title: 'Delete your account?',
    message:
      'We will sign you out on every device and ask our team to erase your account. Until they do, you can sign in to withdraw the request.',
    openRequests_one:
      'You have {{count}} open request: {{references}}. Cancel it first if you do not want the visit.',
    openRequests_other:
      'You have {{count}} open requests: {{references}}. Cancel them first if you do not want the visits.',
    giftCardBalance: 'You will lose your gift card balance of {{balance}}.',
    confirm: 'Request deletion',
    keep: 'Keep my account',
    offline: 'Connect to the internet to request deletion.',
    requested: 'Deletion requested. You are signed out.',
  },
  deletionPending: {
    title: 'Your account is due to be deleted',
    message:
      'You asked us on {{date}} to delete {{email}}. Withdraw the request to keep your assets, service history and gift cards.',
    withdraw: 'Withdraw request',
    withdrawn: 'Welcome back. Your account will not be deleted.',
    offline: 'Connect to the internet to withdraw the request.',
  },
};
