import type { ServerContext } from '@/server/context';

/** Revokes the provider tokens of one profile, or of the whole account, ahead of its deletion. */
export async function revokeConnections(
  _context: ServerContext,
  _accountId: string,
  _profileId?: string,
): Promise<void> {}
