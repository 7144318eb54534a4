import { randomBytes } from 'node:crypto';
import { isPositiveAmount } from '@wakala/domain/money';
import { AGENCY_ROLES } from '@wakala/domain/permissions';
import { normalizeSearchText } from '@wakala/domain/search';
import { createContext } from '@wakala/server/context';
import { findRow, insertRow, updateRow } from '@wakala/server/database/statements';
import { hashPassword } from '@wakala/server/modules/auth/passwords';
import { findUserById } from '@wakala/server/modules/auth/queries';
import { issueTokens } from '@wakala/server/modules/auth/sessions';
import { postWalletTransaction } from '@wakala/server/modules/wallets/ledger';
import { createApiClient } from './apiClient.js';

const FAR_FUTURE = new Date('2100-01-01T00:00:00Z');

/** Functions that write records directly to the database, with defaults for every field. */
export function createRecordFixtures(dependencies) {
  const { db, clock, baseUrl } = dependencies;
  let financeUserPromise;

  /** An agency role gets a new agency unless `agencyId` is given. */
  async function createUser({
    role = 'agencyAgent',
    displayName = 'Omar Farouk',
    agencyId,
    password,
    ...fields
  } = {}) {
    return insertRow(db, 'users', {
      email: `user-${randomBytes(4).toString('hex')}@agency.example`,
      displayName,
      searchText: normalizeSearchText(displayName),
      passwordHash: password && (await hashPassword(password)),
      role,
      agencyId: AGENCY_ROLES.includes(role) ? (agencyId ?? (await createAgency()).id) : null,
      createdAt: clock.getCurrentTime(),
      ...fields,
    });
  }

  async function topUpWallet(agencyId, amount) {
    financeUserPromise ??= createUser({ role: 'finance', displayName: 'Faisal Qureshi' });
    const context = createContext(dependencies, await financeUserPromise);
    return postWalletTransaction(context, {
      agencyId,
      type: 'topup',
      amount,
      note: 'Bank transfer',
    });
  }

  async function createAgency({
    name = 'Rihlat Al Salam Travel',
    walletBalance = '0.00',
    ...fields
  } = {}) {
    const agency = await insertRow(db, 'agencies', {
      name,
      searchText: normalizeSearchText(name),
      contactEmail: 'office@agency.example',
      createdAt: clock.getCurrentTime(),
      ...fields,
    });
    if (isPositiveAmount(walletBalance)) await topUpWallet(agency.id, walletBalance);
    return { ...agency, walletBalance };
  }

  function createHotel({ name = 'Al Noor Towers', city = 'Makkah', ...fields } = {}) {
    return insertRow(db, 'hotels', {
      name,
      searchText: normalizeSearchText(name),
      city,
      citySearchText: normalizeSearchText(city),
      stars: 5,
      address: 'Ibrahim Al Khalil Road',
      cancellationPolicy: { freeUntilDaysBefore: 7, penaltyPercent: '50.00' },
      ...fields,
    });
  }

  /** Returns a login response whose tokens stay valid wherever a test moves the clock. */
  async function createSession(user) {
    const context = { ...createContext(dependencies), now: FAR_FUTURE };
    return issueTokens(context, await findUserById(db, user.id));
  }

  async function createClient(user) {
    const { accessToken } = await createSession(user);
    return createApiClient(baseUrl, accessToken);
  }

  return {
    createUser,
    createAgency,
    createHotel,
    createSession,
    createClient,
    topUpWallet,
    createClientForRole: async (role, agencyId) =>
      createClient(await createUser({ role, agencyId })),
    createRoomType: (fields) =>
      insertRow(db, 'room_types', {
        name: 'Deluxe Twin',
        maxOccupancy: 3,
        netRatePerNight: '400.00',
        ...fields,
      }),
    createAddOn: (fields) =>
      insertRow(db, 'add_ons', {
        name: 'Extra bed',
        unitPrice: '50.00',
        unitBasis: 'perNight',
        ...fields,
      }),
    createPricingRule: (fields) =>
      insertRow(db, 'pricing_rules', {
        type: 'percentMarkup',
        value: '10.00',
        validFrom: '2020-01-01',
        ...fields,
      }),
    createStopSale: (fields) => insertRow(db, 'stop_sales', fields),
    updateRecord: (tableName, id, fields) => updateRow(db, tableName, id, fields),
    getWalletBalance: async (agencyId) => (await findRow(db, 'agencies', agencyId)).walletBalance,
  };
}
