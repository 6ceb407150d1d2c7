// /entitlement: the family's subscription.
import { entitlementSchema, receiptSchema } from '@pupitre/core/schemas';
import type { Controller } from '../http/app';
import { readEntitlement, redeemReceipt } from '../services/entitlementService';

const response = { 200: entitlementSchema };

export const entitlementController: Controller = (app, context) => {
  app.get('/entitlement', { schema: { response } }, ({ caller }) =>
    readEntitlement(context, caller.accountId),
  );

  app.post('/entitlement/verify', { schema: { body: receiptSchema, response } }, ({ caller, body }) =>
    redeemReceipt(context, caller.accountId, body.receipt),
  );
};
