import { AGENCY_NAMES, LOGINS } from './logins.js';

/**
 * `fields` is the input of `createAgency`. `bookingWeight` sets the agency's share of the bookings.
 * Before a debit would leave less than `minimumBalance`, finance adds a multiple of `topUpUnit`.
 */
export const ESTABLISHED_AGENCIES = [
  {
    fields: {
      name: AGENCY_NAMES.rihlat,
      contactEmail: 'office@rihlat.example',
      creditLimit: '10000.00',
      markupPercent: '10.00',
    },
    nationalities: ['SA', 'JO', 'EG', 'ID', 'TR', 'PK'],
    bookingWeight: 34,
    minimumBalance: '20000.00',
    topUpUnit: '50000.00',
  },
  {
    fields: {
      name: AGENCY_NAMES.nusantara,
      contactEmail: 'office@nusantara.example',
      creditLimit: '50000.00',
      markupPercent: '8.00',
    },
    nationalities: ['ID'],
    bookingWeight: 28,
    minimumBalance: '-40000.00',
    topUpUnit: '40000.00',
  },
  {
    fields: {
      name: AGENCY_NAMES.bosphorus,
      contactEmail: 'office@bosphorus.example',
      creditLimit: '0.00',
      markupPercent: '12.50',
    },
    nationalities: ['TR'],
    bookingWeight: 20,
    minimumBalance: '5000.00',
    topUpUnit: '30000.00',
  },
  {
    fields: {
      name: AGENCY_NAMES.karwan,
      contactEmail: 'office@karwan.example',
      creditLimit: '0.00',
      markupPercent: '10.00',
    },
    nationalities: ['PK'],
    bookingWeight: 10,
    minimumBalance: '0.00',
    topUpUnit: '5000.00',
  },
  {
    fields: {
      name: AGENCY_NAMES.sahil,
      contactEmail: 'office@sahil.example',
      creditLimit: '20000.00',
      markupPercent: '15.00',
    },
    nationalities: ['EG'],
    bookingWeight: 8,
    minimumBalance: '-20000.00',
    topUpUnit: '10000.00',
  },
];

export const NEW_AGENCY = {
  fields: {
    name: AGENCY_NAMES.zaytoun,
    contactEmail: 'office@zaytoun.example',
    creditLimit: '0.00',
    markupPercent: '10.00',
  },
  bookingWeight: 0,
};

const OTHER_USERS = [
  ['maha@rihlat.example', 'Maha Al Otaibi', 'agencyAgent', AGENCY_NAMES.rihlat],
  ['admin@nusantara.example', 'Dian Kusuma', 'agencyAdmin', AGENCY_NAMES.nusantara],
  ['agent@nusantara.example', 'Arif Setiawan', 'agencyAgent', AGENCY_NAMES.nusantara],
  ['admin@bosphorus.example', 'Selin Aksoy', 'agencyAdmin', AGENCY_NAMES.bosphorus],
  ['agent@bosphorus.example', 'Emre Güneş', 'agencyAgent', AGENCY_NAMES.bosphorus],
  ['admin@karwan.example', 'Sadia Mirza', 'agencyAdmin', AGENCY_NAMES.karwan],
].map(([email, displayName, role, agencyName]) => ({ email, displayName, role, agencyName }));

export const USERS = [...LOGINS, ...OTHER_USERS];
