import { KJUR } from 'jsrsasign';
import { X509Certificate, generateKeyPairSync, sign } from 'node:crypto';

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const DER_NULL = '0500';

export const generateKeyPair = () =>
  generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/** Self-signed if `issuer` is omitted. */
function issueCertificate(name, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** A certificate chain with the structure that Apple's verifier requires. */
export function createSigningChain() {
  const root = issueCertificate('Test root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test intermediate',
    [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: DER_NULL }],
    root,
  );
  const leaf = issueCertificate('Test leaf', [{ extname: LEAF_OID, extn: DER_NULL }], intermediate);
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')),
  };
  return {
    rootCertificate: root.der,
    signTransaction(payload) {
      const content = [header, payload]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
