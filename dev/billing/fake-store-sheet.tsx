import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { Inset } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSession } from '@/hooks/use-session';

import { openPurchase, recordProof } from './fake-store';
import { fakeProof } from './receipt';

export function FakeStoreSheet() {
  const purchase = useStore(openPurchase);
  const accountId = useSession().signedIn.account.id;
  if (!purchase) return null;

  const { product, resolve, reject } = purchase;
  return (
    <Sheet
      title="Fake store"
      text="Development only. Nothing is charged."
      onClose={() => resolve(null)}
    >
      <Inset>
        <Text variant="label">Sprigday Premium, {product.period}</Text>
        <Text variant="hero">{product.priceText}</Text>
      </Inset>
      <Button
        label="Confirm purchase"
        onPress={() => resolve(recordProof(fakeProof(accountId, product.period, 'active')))}
      />
      <Button
        variant="soft"
        hue="error"
        label="Decline the payment"
        onPress={() => reject(new Error('The fake store declined the payment'))}
      />
    </Sheet>
  );
}
