export const coinKeys = {
  gifts: ['coins', 'gifts'] as const,
  packs: ['coins', 'packs'] as const,
  ledger: ['coins', 'ledger'] as const,
  sessionGifts: (sessionId: string): readonly string[] => ['coins', 'sessionGifts', sessionId],
};
