import { z } from 'zod';

// The longest id that WebAuthn allows is 1,023 bytes.
const credentialId = z.base64url().min(1).max(1364);
const bytes = z.base64url().max(16_384);

const credential = z.object({
  id: credentialId,
  rawId: credentialId,
  type: z.literal('public-key'),
});

export const attestationSchema = credential.extend({
  response: z.object({ clientDataJSON: bytes, attestationObject: bytes }),
});
export type Attestation = z.infer<typeof attestationSchema>;

export const assertionSchema = credential.extend({
  response: z.object({ clientDataJSON: bytes, authenticatorData: bytes, signature: bytes }),
});
export type Assertion = z.infer<typeof assertionSchema>;
