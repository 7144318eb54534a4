import { randomUUID } from 'node:crypto';

function buildAgency() {
  return {
    name: `Agency ${randomUUID()}`,
    contactEmail: 'accounts@agency.example',
    creditLimit: '2000.00',
    status: 'active',
  };
}

function buildPricingRule({ agency, hotel }) {
  return {
    agencyId: agency.id,
    hotelId: hotel.id,
    type: 'percentMarkup',
    value: '17.39',
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
  };
}

export const AGENCY_REQUESTS = {
  'GET /agencies': () => ({ query: { search: '', limit: 100 } }),
  'GET /agencies/:id': ({ agency }) => ({ params: { id: agency.id } }),
  'POST /agencies': () => ({ body: { ...buildAgency(), markupPercent: '17.39' } }),
  'PATCH /agencies/:id': ({ agency }) => ({ params: { id: agency.id }, body: buildAgency() }),
  'GET /agencies/:id/wallet': ({ agency }) => ({ params: { id: agency.id } }),
  'GET /agencies/:id/wallet-transactions': ({ agency }) => ({
    params: { id: agency.id },
    query: { limit: 100 },
  }),
  'POST /agencies/:id/wallet-transactions': ({ agency }) => ({
    params: { id: agency.id },
    body: { type: 'adjustment', amount: '500.00', note: 'Bank fee returned' },
  }),
  'GET /pricing-rules': ({ agency, hotel }) => ({
    query: { agencyId: agency.id, hotelId: hotel.id, limit: 100 },
  }),
  'POST /pricing-rules': (fixture) => ({ body: buildPricingRule(fixture) }),
  'PATCH /pricing-rules/:id': (fixture) => ({
    params: { id: fixture.pricingRule.id },
    body: buildPricingRule(fixture),
  }),
  'DELETE /pricing-rules/:id': async (fixture) => ({
    params: { id: (await fixture.createPricingRule(buildPricingRule(fixture))).id },
  }),
  'GET /dashboard': () => ({ query: { days: 90 } }),
  'GET /activity': ({ agency }) => ({ query: { agencyId: agency.id, limit: 100 } }),
};
