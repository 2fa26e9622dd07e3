import { PasskeyOfferCard } from './passkey-deferred';
import { useOffer } from './use-offer';

export function PasskeyOffer() {
  return useOffer().stands && <PasskeyOfferCard />;
}
