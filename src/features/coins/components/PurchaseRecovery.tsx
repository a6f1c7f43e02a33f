import { focusManager } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useIsOnline } from '#shared/connectivity';
import { getDevice, type Billing } from '#shared/device';
import { useRestorePurchases } from '../hooks/usePurchases';

function AutomaticRestore({ billing }: { billing: Billing }): null {
  const isOnline = useIsOnline();
  const { mutate: restorePurchases } = useRestorePurchases(billing, { isSilent: true });

  useEffect(() => {
    if (!isOnline) return undefined;
    restorePurchases();
    return focusManager.subscribe(isFocused => {
      if (isFocused) restorePurchases();
    });
  }, [isOnline, restorePurchases]);

  return null;
}

/** Finishes interrupted purchases at launch, on reconnection and on return to the foreground. */
export function PurchaseRecovery(): ReactElement | null {
  const { billing } = getDevice();
  return billing ? <AutomaticRestore billing={billing} /> : null;
}
