import { useCallback, useEffect, useState } from 'react';
import { renewMediaUrl } from '#shared/api';
import { subscribeToConnectivity } from '#shared/connectivity';

interface RenewableUrl {
  /** Null after a failure. Unmount the image or player, so that `retry` loads it again. */
  uri: string | null;
  handleError: () => void;
  retry: () => void;
}

/** Asks for a new signature when `url` fails to load, and retries when the connection returns. */
export function useRenewableUrl(url: string): RenewableUrl {
  const [renewal, setRenewal] = useState<{ url: string; uri: string | null } | null>(null);
  const uri = renewal?.url === url ? renewal.uri : url;
  const retry = useCallback(() => setRenewal(null), []);

  const handleError = useCallback(async () => {
    const renewedUri = await renewMediaUrl(url).catch(() => null);
    setRenewal({ url, uri: renewedUri === uri ? null : renewedUri });
  }, [url, uri]);

  useEffect(() => {
    if (uri === null) return subscribeToConnectivity(isOnline => isOnline && retry());
  }, [uri, retry]);

  return { uri, handleError, retry };
}
