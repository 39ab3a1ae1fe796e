export type RateLimit = { counts: string; minutes: number; perAccount: number; perAddress: number };

/** A whole gym can share one IP address, so an address gets as much as a hundred accounts. */
const limit = (counts: string, perAccount: number, minutes: number): RateLimit => ({
  counts,
  minutes,
  perAccount,
  perAddress: 100 * perAccount,
});

export const RATE_LIMITS = {
  password: limit('Wrong passwords', 10, 15),
  codeRequest: limit('Requests for a sign-in code', 5, 15),
  code: limit('Wrong sign-in codes', 20, 24 * 60),
  lookUp: limit('Share IDs and routine codes that find nothing', 20, 15),
  mailedExport: limit('Exports sent by e-mail', 6, 60),
};
export type AttemptKind = keyof typeof RATE_LIMITS;
