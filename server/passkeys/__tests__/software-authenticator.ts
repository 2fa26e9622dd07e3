import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const cborMap = (...entries: [string | number, Cbor][]) =>
  Buffer.from(isoCBOR.encode(new Map(entries)));
const text = (bytes: Buffer) => bytes.toString('base64url');
const bytesOf = (encoded = '') => new Uint8Array(Buffer.from(encoded, 'base64url'));

export interface Circumstances {
  origin: string;
  counter?: number;
  userVerified?: boolean;
}

/** One ES256 passkey, answering as the WebAuthn specification lays out. */
export function softwareAuthenticator(rawId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const credential = { id: text(rawId), rawId: text(rawId), type: 'public-key' };

  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (
    rpId: string,
    flags: number,
    { counter = 0, userVerified = true }: Circumstances,
  ) =>
    Buffer.concat([
      sha256(rpId),
      Buffer.from([flags | FLAGS.present | (userVerified ? FLAGS.verified : 0), 0, 0, 0, counter]),
    ]);

  return {
    rawId,
    create(options: { challenge: string; rp: { id: string } }, given: Circumstances) {
      const authData = Buffer.concat([
        header(options.rp.id, FLAGS.hasCredential, given),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        cborMap([1, 2], [3, -7], [-1, 1], [-2, bytesOf(x)], [-3, bytesOf(y)]),
      ]);
      const response = {
        clientDataJSON: text(clientData('webauthn.create', options.challenge, given.origin)),
        attestationObject: text(
          cborMap(['fmt', 'none'], ['attStmt', new Map()], ['authData', new Uint8Array(authData)]),
        ),
      };
      return { ...credential, response };
    },
    get(options: { challenge: string; rpId: string }, given: Circumstances) {
      const authData = header(options.rpId, 0, given);
      const client = clientData('webauthn.get', options.challenge, given.origin);
      const response = {
        clientDataJSON: text(client),
        authenticatorData: text(authData),
        signature: text(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey)),
      };
      return { ...credential, response };
    },
  };
}

export type Authenticator = ReturnType<typeof softwareAuthenticator>;
