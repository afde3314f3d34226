import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { Simulator } from './simulator';

/** Makes the page's own network APIs obey `isNetworkCut`, as a page cannot switch on airplane mode. */
export function installNetworkSwitch({ device }: Simulator, firestore: Firestore): void {
  const isCut = (): boolean => device.getState().isNetworkCut;
  const realFetch = window.fetch.bind(window);
  window.fetch = (input, init) =>
    isCut() ? Promise.reject(new TypeError('Failed to fetch')) : realFetch(input, init);
  Object.defineProperty(navigator, 'onLine', { get: () => !isCut() });

  if (isCut()) void disableNetwork(firestore);
  device.subscribe(({ isNetworkCut }, previous) => {
    if (isNetworkCut === previous.isNetworkCut) return;
    void (isNetworkCut ? disableNetwork(firestore) : enableNetwork(firestore));
    window.dispatchEvent(new Event(isNetworkCut ? 'offline' : 'online'));
    // In Chromium, NetInfo listens here and not on the window.
    (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
  });
}
