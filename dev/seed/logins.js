/** The password of every seeded user. */
export const DEV_PASSWORD = 'wakala-dev-password';

export const AGENCY_NAMES = {
  rihlat: 'Rihlat Al Salam Travel',
  nusantara: 'Nusantara Umrah',
  bosphorus: 'Bosphorus Tours',
  karwan: 'Karwan-e-Ravi Travels',
  sahil: 'Sahil Al Nil Holidays',
  zaytoun: 'Zaytoun Journeys',
};

/** The accounts that `npm run dev` prints. `agencyName` is null for staff. */
export const LOGINS = [
  {
    email: 'admin@wakala.example',
    displayName: 'Layla Hassan',
    role: 'staffAdmin',
    description: 'Staff admin',
  },
  {
    email: 'reservations@wakala.example',
    displayName: 'Noura Al Harbi',
    role: 'reservations',
    description: 'Reservations',
  },
  {
    email: 'finance@wakala.example',
    displayName: 'Faisal Qureshi',
    role: 'finance',
    description: 'Finance',
  },
  {
    email: 'admin@rihlat.example',
    displayName: 'Huda Saleh',
    role: 'agencyAdmin',
    agencyName: AGENCY_NAMES.rihlat,
    description: 'Agency admin',
  },
  {
    email: 'agent@rihlat.example',
    displayName: 'Omar Farouk',
    role: 'agencyAgent',
    agencyName: AGENCY_NAMES.rihlat,
    description: 'Agent',
  },
  {
    email: 'agent@karwan.example',
    displayName: 'Bilal Chaudhry',
    role: 'agencyAgent',
    agencyName: AGENCY_NAMES.karwan,
    description: 'Agent of an agency that is low on funds',
  },
  {
    email: 'admin@zaytoun.example',
    displayName: 'Rania Haddad',
    role: 'agencyAdmin',
    agencyName: AGENCY_NAMES.zaytoun,
    description: 'Admin of a new agency without bookings',
  },
  {
    email: 'admin@sahil.example',
    displayName: 'Tarek Mansour',
    role: 'agencyAdmin',
    agencyName: AGENCY_NAMES.sahil,
    description: 'Admin of a suspended agency',
  },
  {
    email: 'disabled@rihlat.example',
    displayName: 'Khalid Nasser',
    role: 'agencyAgent',
    agencyName: AGENCY_NAMES.rihlat,
    status: 'disabled',
    description: 'Disabled: sees "Access not approved"',
  },
  {
    email: 'norole@wakala.example',
    displayName: 'Samir Barakat',
    role: null,
    description: 'No role: sees "Access not approved"',
  },
].map((login) => ({ agencyName: null, status: 'active', ...login }));
