import { coinRoutes, type CoinProduct } from '@afterglow/contract/coins';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import type { Billing, StoreProduct } from '#shared/device';
import { persistedQueryOptions } from '#shared/query';
import { coinKeys } from '../services/coinKeys';

export type CoinPack = CoinProduct & StoreProduct;

/** The server's products that the store sells, with the store's prices. */
async function listCoinPacks(billing: Billing): Promise<CoinPack[]> {
  const { items: products } = await callApi(coinRoutes.listProducts, {
    query: { store: billing.store },
  });
  const storeProducts = await billing.listProducts(products.map(product => product.productId));
  return products.flatMap(product => {
    const storeProduct = storeProducts.find(({ productId }) => productId === product.productId);
    return storeProduct ? [{ ...product, ...storeProduct }] : [];
  });
}

export function useCoinPacks(billing: Billing): UseQueryResult<CoinPack[]> {
  return useQuery({
    ...persistedQueryOptions,
    queryKey: coinKeys.packs,
    queryFn: () => listCoinPacks(billing),
  });
}
