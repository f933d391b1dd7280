import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';
import { PRO_PRODUCT_ID } from '../../types/advice';
import { STORE_TIMEOUT_MS, hashIdentifier, type StoreVerifier } from './verifier';

/** Never add `XCODE` or `LOCAL_TESTING`: the library skips the signature check in them. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type StoreEnvironment = (typeof ENVIRONMENTS)[number];

export const APPLE_API_URLS: Record<StoreEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

interface AppleOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  apiUrls: Record<StoreEnvironment, string>;
}

/** The base client has no timeout or URL option. */
class ConfigurableApiClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor(options: AppleOptions, environment: StoreEnvironment) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.apiUrl = options.apiUrls[environment];
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.apiUrl}${path}?${query}`, {
      method,
      body,
      headers,
      timeout: STORE_TIMEOUT_MS,
    });
  }
}

const grantsPro = ({ productId, revocationDate }: Transaction): boolean =>
  productId === PRO_PRODUCT_ID && revocationDate === undefined;

/** A token that was saved before a refund still verifies, so Apple's current record decides. */
async function isStillOwned(
  client: AppStoreServerAPIClient,
  verifier: SignedDataVerifier,
  transactionId: string,
): Promise<boolean> {
  try {
    const { signedTransactionInfo = '' } = await client.getTransactionInfo(transactionId);
    return grantsPro(await verifier.verifyAndDecodeTransaction(signedTransactionInfo));
  } catch (error) {
    if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND)
      return false;
    throw error;
  }
}

export function createAppleVerifier(options: AppleOptions): StoreVerifier {
  // Online checks validate the certificates against today's date, which rejects old tokens.
  const enableOnlineChecks = false;
  const backends = ENVIRONMENTS.map((environment) => ({
    environment,
    client: new ConfigurableApiClient(options, environment),
    verifier: new SignedDataVerifier(
      [options.rootCertificate],
      enableOnlineChecks,
      environment,
      options.bundleId,
      options.appAppleId,
    ),
  }));

  return async (token) => {
    for (const { environment, client, verifier } of backends) {
      let transaction: Transaction;
      try {
        transaction = await verifier.verifyAndDecodeTransaction(token);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.INVALID_ENVIRONMENT) continue;
        return null;
      }
      const { transactionId, originalTransactionId } = transaction;
      if (!transactionId || !originalTransactionId || !grantsPro(transaction)) return null;
      if (!(await isStillOwned(client, verifier, transactionId))) return null;
      return {
        key: hashIdentifier('apple', originalTransactionId),
        isSandbox: environment === Environment.SANDBOX,
      };
    }
    return null;
  };
}
