import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet';
import { useProfiles } from '@/hooks/use-records';

import { PinCheck } from './pin-check';

interface Props {
  profiles: readonly { id: string }[];
  /** Called once, when every PIN has been entered or reset; at once if there is none. */
  onPassed: () => void;
  onClose: () => void;
}

/** Asks for each locked profile's PIN in turn. */
export function PinCheckSheet({ profiles, onPassed, onClose }: Props) {
  const { t } = useTranslation();
  const [passedIds, setPassedIds] = useState<string[]>([]);
  // The journal's own rows, so that a reset by email counts as soon as it arrives.
  const waiting = useProfiles().filter(
    ({ id, pinHash }) =>
      pinHash && !passedIds.includes(id) && profiles.some((asked) => asked.id === id),
  );
  const [next] = waiting;

  const reported = useRef(false);
  useEffect(() => {
    if (next || reported.current) return;
    reported.current = true;
    onPassed();
  }, [next, onPassed]);

  if (!next) return null;
  const total = passedIds.length + waiting.length;
  return (
    <Sheet
      title={t('profiles.pin.enterFor', { name: next.name })}
      text={total > 1 ? t('profiles.pin.turn', { place: passedIds.length + 1, total }) : undefined}
      onClose={onClose}
    >
      <PinCheck
        key={next.id}
        profile={next}
        onPassed={() => setPassedIds((ids) => [...ids, next.id])}
      />
    </Sheet>
  );
}
