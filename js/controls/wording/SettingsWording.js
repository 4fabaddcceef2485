import moment from 'moment';
import {totalOf} from '../../datasets/refresh/Manifest.js';
import {counted} from './CommonWording.js';

const KINDS = {
  codes: {title: 'ICD-10-CM codes', noun: 'code'},
  lessons: {title: 'Lessons', noun: 'lesson'},
  questions: {title: 'Questions', noun: 'question'},
};

function sizeOf(offer) {
  const kilobytes = Math.ceil(totalOf(offer, 'sizeBytes') / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

const named = ({kind, version}) => `${KINDS[kind].title} ${version}`;
const validDates = ({validFrom, validTo}) =>
  `Valid ${moment(validFrom).format('ll')} to ${moment(validTo).format('ll')}`;
const withDates = (entry) =>
  entry.validFrom && entry.validTo ? `${named(entry)}\n${validDates(entry)}` : named(entry);
const listed = (offer) => offer.map(withDates).join('\n');

export const settingsWording = {
  updates: 'Updates',
  lastCheck: (time) => `Last check: ${time === null ? 'never' : moment(time).format('lll')}`,
  check: 'Check for updates',
  offline: "You're offline",
  offlineHint: 'Search, study and practice still work.',
  notSetUp: 'Updates are not set up',
  notSetUpHint: 'This copy of the app has no update server. New data comes with a new version of the app.',

  available: 'Update available',
  offer: listed,
  upcoming: (codes) =>
    `${named(codes)} can be installed from their first day, ${moment(codes.validFrom).format('ll')}.`,
  withdrawn: 'Withdrawn by the publisher',
  withdrawnList: (metas) => `${metas.map(named).join(' and ')} on this device should be replaced.`,
  view: 'View',
  bannerLabel: 'Update available. View it in Settings',
  dismissBanner: 'Dismiss update notice',
  downloadOffer: (offer) => `Download (${sizeOf(offer)})`,
  confirmTitle: 'Download the update?',
  confirmMessage: (offer) =>
    `${listed(offer)}\n\nThe download is ${sizeOf(offer)}. Your saved codes, notes and progress are kept.`,
  download: 'Download',
  notNow: 'Not now',

  progress: 'Update progress',
  stages: {
    checking: 'Checking…',
    downloading: 'Downloading…',
    verifying: 'Verifying…',
    installing: 'Installing…',
    cancelling: 'Cancelling…',
  },
  carriesOn: 'You can keep using the app meanwhile.',
  outcomes: {
    upToDate: 'Everything is up to date',
    checkFailed: 'Could not check for updates',
    changed: 'That update is no longer offered, and nothing was downloaded',
    updated: 'Update installed',
    cancelled: 'Update cancelled, your data is unchanged',
    failed: 'Update failed, your data is unchanged',
  },

  datasets: 'Installed data',
  kindTitle: (kind) => KINDS[kind].title,
  installed: ({kind, version, recordCount}) => `Version ${version} · ${counted(recordCount, KINDS[kind].noun)}`,
  validDates,

  releaseWarnings: {
    expired: ({validTo}) => ({
      title: 'This code set has expired',
      text: `It was valid until ${moment(validTo).format('LL')}. For later dates of service, check for updates in Settings.`,
    }),
    notBegun: ({validFrom}) => ({
      title: 'This code set is not in force yet',
      text: `Use it only for dates of service from ${moment(validFrom).format('LL')}.`,
    }),
  },

  about: 'About',
  aboutParagraphs: [
    'Your saved codes, notes and progress stay on this device.',
    'The lessons, the questions and the search lexicon are model-written, and have not been reviewed by a certified coder.',
    "ICD-10-CM is published by the CDC's National Center for Health Statistics (NCHS) and by CMS, and is in the public domain.",
    'Codes are set in Atkinson Hyperlegible, by the Braille Institute, under the SIL Open Font License.',
  ],
};
