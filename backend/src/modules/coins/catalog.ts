import type { CoinProduct, Gift } from '@afterglow/contract/coins';

// gift_sends and coin_purchases store these ids, so an id is never renamed or reused.

export const GIFTS: Gift[] = [
  { id: 'spark', name: 'Spark', coinPrice: 1, animationKey: 'spark' },
  { id: 'heart', name: 'Heart', coinPrice: 5, animationKey: 'heart' },
  { id: 'lotus', name: 'Lotus', coinPrice: 10, animationKey: 'lotus' },
  { id: 'butterfly', name: 'Butterfly', coinPrice: 20, animationKey: 'butterfly' },
  { id: 'comet', name: 'Comet', coinPrice: 50, animationKey: 'comet' },
  { id: 'lantern', name: 'Lantern', coinPrice: 100, animationKey: 'lantern' },
  { id: 'rocket', name: 'Rocket', coinPrice: 250, animationKey: 'rocket' },
  { id: 'crown', name: 'Crown', coinPrice: 500, animationKey: 'crown' },
];

export const COIN_PRODUCTS: CoinProduct[] = [
  { productId: 'coins_100', coins: 100 },
  { productId: 'coins_550', coins: 550 },
  { productId: 'coins_1200', coins: 1200 },
  { productId: 'coins_2500', coins: 2500 },
];

export function findGift(giftId: string | null): Gift | null {
  return GIFTS.find(gift => gift.id === giftId) ?? null;
}

export function findCoinProduct(productId: string): CoinProduct | null {
  return COIN_PRODUCTS.find(product => product.productId === productId) ?? null;
}
