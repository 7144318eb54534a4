import { idParamsSchema, pageQuerySchema } from '@wakala/domain/schemas/common';
import { walletTransactionSchema } from '@wakala/domain/schemas/wallets';
import { createPageResponse } from '../../responseSchemas.js';
import { walletSummaryResponse, walletTransactionResponse } from './responses.js';
import { getWalletSummary, listWalletTransactions, postManualTransaction } from './service.js';

export default async function registerWalletRoutes(server) {
  server.get(
    '/agencies/:id/wallet',
    {
      config: { permission: 'viewWalletTransactions' },
      schema: { params: idParamsSchema, response: { 200: walletSummaryResponse } },
    },
    ({ context, params }) => getWalletSummary(context, params.id),
  );

  server.get(
    '/agencies/:id/wallet-transactions',
    {
      config: { permission: 'viewWalletTransactions' },
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageResponse(walletTransactionResponse) },
      },
    },
    ({ context, params, query }) => listWalletTransactions(context, params.id, query),
  );

  server.post(
    '/agencies/:id/wallet-transactions',
    {
      config: { permission: 'postWalletTransactions', isIdempotent: true },
      schema: {
        params: idParamsSchema,
        body: walletTransactionSchema,
        response: { 201: walletTransactionResponse },
      },
    },
    ({ context, params, body }) => postManualTransaction(context, params.id, body),
  );
}
