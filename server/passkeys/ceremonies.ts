import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import { eq } from 'drizzle-orm';

import type { Account } from '@/core/account';
import { accounts } from '@/server/account/tables';
import { accountColumns } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';

import { CHALLENGE_MS, keepChallenge, spendChallenge } from './challenges';
import type { Assertion, Attestation } from './credential-schemas';
import { relyingParty } from './relying-party';
import { passkeys } from './tables';

const MOST_PASSKEYS = 20;

const refused = () => new HttpError(400, 'passkey_refused', 'This passkey could not be verified.');

/** The library throws for any mismatch or malformed part, which is the caller's fault. */
async function orRefused<T>(check: () => T): Promise<Awaited<T>> {
  try {
    return await check();
  } catch {
    throw refused();
  }
}

/** Spends the challenge that a credential answers, and says what else it has to match. */
async function expectations(
  context: ServerContext,
  { response }: Attestation | Assertion,
  accountId: string | null,
) {
  const challenge = await orRefused(() =>
    String(decodeClientDataJSON(response.clientDataJSON).challenge),
  );
  if (!(await spendChallenge(context, challenge, accountId))) throw refused();
  const { id, origins } = relyingParty(context.settings);
  return { expectedChallenge: challenge, expectedRPID: id, expectedOrigin: origins };
}

/** The account's credential ids, provided that there is room for one more. */
async function credentialsWithRoom({ db }: ServerContext, accountId: string) {
  const held = await db
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.accountId, accountId));
  if (held.length < MOST_PASSKEYS) return held;
  throw new HttpError(
    409,
    'too_many_passkeys',
    `An account holds up to ${MOST_PASSKEYS} passkeys.`,
  );
}

export async function registrationOptions(context: ServerContext, account: Account) {
  // No extension is used, and the app's library raises an alert in a browser that lacks one.
  const { extensions: _unused, ...options } = await generateRegistrationOptions({
    rpName: 'Sprigday',
    rpID: relyingParty(context.settings).id,
    userID: new TextEncoder().encode(account.id),
    userName: account.email,
    userDisplayName: account.email,
    timeout: CHALLENGE_MS,
    excludeCredentials: await credentialsWithRoom(context, account.id),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(context, options.challenge, account.id);
  return options;
}

/** None was asked for, and checking a certificate can fetch an address that its sender chose. */
function holdsCertificates({ response }: Attestation): boolean {
  const decoded = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const plain = decoded.get('fmt') === 'none' || decoded.get('fmt') === 'packed';
  return !plain || decoded.get('attStmt').get('x5c') !== undefined;
}

export async function register(
  context: ServerContext,
  accountId: string,
  attestation: Attestation,
  name: string,
): Promise<void> {
  const expected = await expectations(context, attestation, accountId);
  if (await orRefused(() => holdsCertificates(attestation))) throw refused();
  const { registrationInfo } = await orRefused(() =>
    verifyRegistrationResponse({
      ...expected,
      response: { ...attestation, clientExtensionResults: {} },
    }),
  );
  if (registrationInfo?.credential.id !== attestation.id) throw refused();

  await credentialsWithRoom(context, accountId);
  const { id, publicKey, counter } = registrationInfo.credential;
  const added = await context.db
    .insert(passkeys)
    .values({
      accountId,
      name,
      counter,
      credentialId: id,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      createdAt: context.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) throw refused();
}

export async function signInOptions(context: ServerContext) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context.settings).id,
    timeout: CHALLENGE_MS,
    userVerification: 'required',
  });
  await keepChallenge(context, options.challenge, null);
  return options;
}

/** The account whose passkey made this assertion. */
export async function identify(context: ServerContext, assertion: Assertion): Promise<Account> {
  const { db, now } = context;
  const expected = await expectations(context, assertion, null);
  const [found] = await db
    .select({ passkey: passkeys, account: accountColumns })
    .from(passkeys)
    .innerJoin(accounts, eq(accounts.id, passkeys.accountId))
    .where(eq(passkeys.credentialId, assertion.id));
  if (!found) throw new HttpError(400, 'passkey_unknown', 'No account has this passkey.');

  const { id, credentialId, publicKey, counter } = found.passkey;
  const { verified, authenticationInfo } = await orRefused(() =>
    verifyAuthenticationResponse({
      ...expected,
      response: { ...assertion, clientExtensionResults: {} },
      credential: { id: credentialId, publicKey: isoBase64URL.toBuffer(publicKey), counter },
    }),
  );
  if (!verified) throw refused();
  await db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: now() })
    .where(eq(passkeys.id, id));
  return found.account;
}
