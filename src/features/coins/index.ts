import type { AppFeature } from '#shared/feature';
import { PurchaseRecovery } from './components/PurchaseRecovery';
import { WalletScreen } from './screens/WalletScreen';

export { GiftOverlay } from './components/GiftOverlay';
export { GiftSheet } from './components/GiftSheet';
export { TopSupporters } from './components/TopSupporters';
export { useSessionGifts } from './hooks/useSessionGifts';

export const coinsFeature: AppFeature = {
  screens: { Wallet: { getComponent: () => WalletScreen } },
  Runtime: PurchaseRecovery,
};
