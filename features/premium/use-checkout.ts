import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useIsOffline, useSession } from '@/hooks/use-session';
import { ApiError } from '@/services/api/api-error';
import type { Entitlement } from '@/services/billing';
import { redeem } from '@/services/billing/redeem';
import type { Session } from '@/services/session';

type Order = { kind: 'purchase'; productId: string } | { kind: 'restore' };

/** Why an order did not end in Premium. */
type Setback = 'cancelled' | 'nothing' | 'failed' | 'refused' | 'unconfirmed';

async function settle(
  session: Session,
  order: Order,
  fromStore: Promise<Entitlement | null>,
): Promise<Setback | null> {
  try {
    const entitlement = await fromStore;
    if (!entitlement) return order.kind === 'purchase' ? 'cancelled' : 'nothing';
    return (await redeem(session, entitlement)) ? null : 'nothing';
  } catch (error) {
    if (!(error instanceof ApiError)) return 'failed';
    return error.code === 'purchase_not_verified' ? 'refused' : 'unconfirmed';
  }
}

export function useCheckout() {
  const { billing } = useServices();
  const session = useSession();
  const offline = useIsOffline();
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const order = useMutation({
    mutationFn: (wanted: Order) =>
      settle(
        session,
        wanted,
        wanted.kind === 'purchase' ? billing.purchase(wanted.productId) : billing.restore(),
      ),
  });

  // A renewal, or a purchase that the server missed, must not be sold twice. Restore does this aloud.
  useEffect(() => {
    if (offline) return;
    billing
      .getEntitlement()
      .then((entitlement) => entitlement && redeem(session, entitlement))
      .catch(() => undefined);
  }, [billing, session, offline]);

  return {
    products,
    offline,
    place: order.mutate,
    underWay: order.isPending ? order.variables.kind : null,
    setback: order.data ?? null,
  };
}
