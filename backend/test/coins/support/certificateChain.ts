import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { CompactSign } from 'jose';
import jsrsasign from 'jsrsasign';

// Apple's library requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

function createMarkerExtension(oid: string) {
  return { extname: oid, extn: { null: '' } };
}

function issueCertificate(
  name: string,
  extensions: object[],
  issuer?: { name: string; privateKey: string },
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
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
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** A root, an intermediate and a leaf, shaped like Apple's. They name no OCSP responder. */
export function createCertificateChain() {
  const root = issueCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [AUTHORITY_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [createMarkerExtension(LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new CompactSign(new TextEncoder().encode(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(createPrivateKey(leaf.privateKey)),
  };
}
