import {isStorageFull} from '../../storage/StorageErrors.js';

export const withThousands = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 code", "98,403 codes". */
export const counted = (count, noun) => `${withThousands(count)} ${noun}${count === 1 ? '' : 's'}`;

export const commonWording = {
  appName: 'Medical Coding Study',
  tabs: {search: 'Search', study: 'Study', practice: 'Practice', progress: 'Progress'},
  menu: 'Menu',
  settings: 'Settings',
  favorites: 'Favorites',
  back: 'Back',
  cancel: 'Cancel',
  dismiss: 'OK',
  tryAgain: 'Try again',
  loading: 'Loading',
  loadFailed: 'This could not be loaded',
  notBillable: 'Not billable',
  chosen: (label) => `${label}, selected`,
  cause: (error) =>
    isStorageFull(error)
      ? 'This device is out of storage. Free some space and try again.'
      : String(error?.message ?? error),
  crashed: 'Something went wrong',
  couldNotStart: 'The app could not start',
  dataIsKept: 'Your saved codes, notes and progress have not been changed.',
  badAddress: 'Its address may be incomplete. Go back to search.',
};

export const withCause = (failure, error) => `${failure} ${commonWording.cause(error)}`;
