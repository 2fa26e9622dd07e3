import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { Inset } from '@/components/card';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSession } from '@/hooks/use-session';
import { syncHealth } from '@/services/device-health/health-sync';
import { showToast } from '@/services/toasts';

import { fakeHealth, healthPrompt, reviseSteps, setAccess } from './fake-health';

export function FakeHealthPrompt() {
  const { answer } = useStore(healthPrompt);
  return (
    answer && (
      <Sheet
        title="Stand-in health store"
        text="Allow Sprigday to read steps, sleep, heart rate and HRV?"
        closeLabel="Don't allow"
        onClose={() => answer(false)}
      >
        <Button label="Allow" onPress={() => answer(true)} />
      </Sheet>
    )
  );
}

export function FakeHealthControls() {
  const { journal } = useSession();
  const thenSync = (change: () => Promise<void>, text: string) => async () => {
    await change();
    await syncHealth({ journal, health: fakeHealth, now: Date.now });
    showToast({ text });
  };
  return (
    <Inset>
      <Text variant="kicker" tone="supporting">
        Stand-in health store
      </Text>
      <Row wrap>
        <Button
          compact
          variant="soft"
          label="Revise steps"
          onPress={thenSync(reviseSteps, 'The store now has 300 fewer steps today')}
        />
        <Button
          compact
          variant="soft"
          label="Revoke access"
          onPress={thenSync(() => setAccess(false), 'Access revoked')}
        />
      </Row>
    </Inset>
  );
}
