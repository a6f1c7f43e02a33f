export type CoinsParams = {
  /** With `requiredCoins`, the screen closes after a purchase that brings the balance to it. */
  Wallet: { requiredCoins: number } | undefined;
};
