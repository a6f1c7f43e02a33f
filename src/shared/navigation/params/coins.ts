export type CoinsParams = {
  Wallet: undefined;
};
