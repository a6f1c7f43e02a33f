import { getOfflineStorageKey, isPhoneOffline } from './phoneControls';

/** A request for an unregistered blob URL fails with a network error, without leaving the page. */
const FAILING_URL = `blob:${location.origin}/offline`;
const ABNORMAL_CLOSURE_CODE = 1006;

/** Stands in for a WebSocket whose connection attempt fails. */
function createFailingSocket(): Partial<WebSocket> {
  const failingSocket = { readyState: WebSocket.CLOSED, close() {} } as WebSocket;
  setTimeout(() => {
    failingSocket.onerror?.(new Event('error'));
    failingSocket.onclose?.(new CloseEvent('close', { code: ABNORMAL_CLOSURE_CODE }));
  });
  return failingSocket;
}

/**
 * Wraps this window's network APIs so that one phone can go offline while the page, the other
 * phone and hot reload stay connected. Media elements and WebRTC are not affected.
 */
export function installOfflineSimulation(namespace: string): (isOffline: boolean) => void {
  const openSockets = new Set<WebSocket>();
  const rewriteUrl = (url: unknown) =>
    isPhoneOffline(namespace) && !/^(blob|data):/.test(String(url)) ? FAILING_URL : url;

  Object.defineProperty(navigator, 'onLine', { get: () => !isPhoneOffline(namespace) });
  window.fetch = new Proxy(window.fetch, {
    apply: (target, _thisValue, [url, ...rest]) =>
      Reflect.apply(target, window, [rewriteUrl(url), ...rest]),
  });
  XMLHttpRequest.prototype.open = new Proxy(XMLHttpRequest.prototype.open, {
    apply: (target, request, [method, url, ...rest]) =>
      Reflect.apply(target, request, [method, rewriteUrl(url), ...rest]),
  });
  window.WebSocket = new Proxy(WebSocket, {
    construct(NativeWebSocket, [url, protocols]) {
      if (isPhoneOffline(namespace)) return createFailingSocket();
      const webSocket = new NativeWebSocket(url, protocols);
      openSockets.add(webSocket);
      webSocket.addEventListener('close', () => openSockets.delete(webSocket));
      return webSocket;
    },
  });

  return function setOffline(isOffline) {
    localStorage.setItem(getOfflineStorageKey(namespace), String(isOffline));
    if (isOffline) for (const webSocket of openSockets) webSocket.close();
    // NetInfo listens to navigator.connection in Chromium, and to the window elsewhere.
    (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  };
}
