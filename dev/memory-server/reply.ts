export type Reply = [status: number, body?: unknown];

export const refusal = (status: number, code: string): Reply => [
  status,
  { code, message: `Refused: ${code}` },
];
