import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRO_PRODUCT_ID } from '../../types/advice';
import { STORE_TIMEOUT_MS, hashIdentifier, type StoreVerifier } from './verifier';

/** Any other error status is a fault in our credentials or at Google. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

interface GoogleOptions extends Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'> {
  packageName: string;
}

export function createGoogleVerifier({
  packageName,
  ...clientOptions
}: GoogleOptions): StoreVerifier {
  const { productsv2 } = androidpublisher({ version: 'v3', ...clientOptions }).purchases;
  return async (token) => {
    const { status, data } = await productsv2.getproductpurchasev2(
      { packageName, token },
      {
        timeout: STORE_TIMEOUT_MS,
        retry: false,
        fetchImplementation: fetch,
        // Applies to this request only, so a 400 from the OAuth token endpoint still throws.
        validateStatus: (status) => status === 200 || INVALID_TOKEN_STATUSES.includes(status),
      },
    );
    const grantsPro =
      status === 200 &&
      data.purchaseStateContext?.purchaseState === 'PURCHASED' &&
      data.productLineItem?.some(({ productId }) => productId === PRO_PRODUCT_ID);
    if (!grantsPro) return null;
    // A purchase made with a promo code has no `orderId`.
    return {
      key: hashIdentifier('google', data.orderId ?? token),
      isSandbox: Boolean(data.testPurchaseContext),
    };
  };
}
