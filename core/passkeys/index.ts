/** What an account's holder sees of a passkey. */
export interface Passkey {
  id: string;
  /** Where it was made, such as "iPhone". */
  name: string;
  createdAt: number;
  lastUsedAt: number | null;
}
