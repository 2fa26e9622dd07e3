import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/button';
import { Inset } from '@/components/card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useAccount, useSession } from '@/hooks/use-session';
import { redeem } from '@/services/billing/redeem';
import { errorText } from '@/services/error-text';
import { showToast } from '@/services/toasts';

import { recordProof } from './fake-store';
import { fakeProof, type Standing } from './receipt';

const CONTROLS: { standing: Standing; label: string }[] = [
  { standing: 'active', label: 'Renew' },
  { standing: 'grace', label: 'Start grace' },
  { standing: 'expired', label: 'Expire' },
];

/** Plays what a store does to a subscription by itself. */
export function FakeStoreControls() {
  const session = useSession();
  const { id, premiumPeriod } = useAccount();
  const change = useMutation({
    mutationFn: async (standing: Standing) =>
      redeem(session, await recordProof(fakeProof(id, premiumPeriod ?? 'monthly', standing))),
    onSuccess: (premium) => showToast({ text: `Fake store: Premium is ${premium ? 'on' : 'off'}` }),
    onError: (error) => showToast({ text: errorText(error), failure: true }),
  });
  return (
    <Inset>
      <Text variant="kicker" tone="supporting">
        Fake store (development only)
      </Text>
      <Row wrap>
        {CONTROLS.map(({ standing, label }) => (
          <Button
            key={standing}
            compact
            variant="soft"
            label={label}
            disabled={change.isPending}
            onPress={() => change.mutate(standing)}
          />
        ))}
      </Row>
    </Inset>
  );
}
