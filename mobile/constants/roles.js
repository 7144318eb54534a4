export const ROLE_DESCRIPTIONS = {
  staffAdmin: 'Staff admins manage hotels, agencies, pricing and all users',
  reservations: 'Reservations staff book for any agency and maintain hotels',
  finance: 'Finance staff top up wallets, settle refunds and export reports',
  agencyAdmin: 'Agency admins book, manage users and follow the wallet',
  agencyAgent: 'Agents search hotels, book and cancel',
};
