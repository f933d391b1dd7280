import { Hono } from 'hono';
import { randomUUID } from 'node:crypto';
import { listenOnLoopback } from '../../../dev/listen';
import { createSigningChain } from './apple-chain';

const PRODUCT_ID = 'evenwater.pro.lifetime';
export const APPLE_CHAIN = createSigningChain();

export function createAppleTransaction(changes) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: 'app.evenwater',
    productId: PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.now(),
    ...changes,
  };
}

/** One loopback server that mocks the App Store, Google Play and the model. */
export async function startUpstreamMock() {
  const purchases = new Map();
  /** By service name: an HTTP status to fail with, or 'hang'. */
  const faults = {};
  const requestCounts = { apple: 0, google: 0, model: 0 };
  const prompts = [];

  const app = new Hono()
    .use('/:service/*', (context, next) => {
      const service = context.req.param('service').replace('androidpublisher', 'google');
      requestCounts[service]++;
      if (faults[service] === 'hang') return new Promise(() => {});
      return faults[service] ? context.json({}, faults[service]) : next();
    })
    .get('/apple/:environment/inApps/v1/transactions/:id', (context) => {
      const transaction = purchases.get(context.req.param('id'));
      if (transaction?.environment !== context.req.param('environment'))
        return context.json({ errorCode: 4040010 }, 404);
      return context.json({ signedTransactionInfo: APPLE_CHAIN.signTransaction(transaction) });
    })
    .get(
      '/androidpublisher/v3/applications/app.evenwater/purchases/productsv2/tokens/:token',
      (context) => {
        const purchase = purchases.get(context.req.param('token'));
        return purchase ? context.json(purchase) : context.json({}, 400);
      },
    )
    .post('/model/chat/completions', async (context) => {
      const [system, user] = (await context.req.json()).messages;
      prompts.push({ instructions: system.content, facts: JSON.parse(user.content) });
      return context.json({
        choices: [
          { message: { role: 'assistant', content: ' Mock reply. ' }, finish_reason: 'stop' },
        ],
      });
    });

  return {
    ...(await listenOnLoopback(app)),
    faults,
    requestCounts,
    prompts,

    /** `laterChanges` apply to Apple's record but not to the token, as after a refund. */
    buyFromApple(changes, laterChanges) {
      const transaction = createAppleTransaction(changes);
      purchases.set(transaction.transactionId, { ...transaction, ...laterChanges });
      return { store: 'apple', token: APPLE_CHAIN.signTransaction(transaction) };
    },

    buyFromGoogle({ purchaseState = 'PURCHASED', productId = PRODUCT_ID } = {}) {
      const token = `play.${randomUUID()}`;
      purchases.set(token, {
        orderId: randomUUID(),
        purchaseStateContext: { purchaseState },
        productLineItem: [{ productId }],
      });
      return { store: 'google', token };
    },
  };
}
