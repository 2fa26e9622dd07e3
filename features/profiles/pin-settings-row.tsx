import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { useProfile } from '@/hooks/use-profile';

import { pinResetText } from './pin-reset-text';
import { PinSettingsSheet } from './pin-settings-sheet';

export function PinSettingsRow() {
  const { t } = useTranslation();
  const { pinHash, pinResetAt } = useProfile();
  const state = pinHash ? 'on' : 'off';
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={state === 'on' ? 'lock-closed' : 'lock-open'}
        hue="sleep"
        title={t(`profiles.pinSettings.${state}.title`)}
        note={pinResetAt ? pinResetText(pinResetAt) : t(`profiles.pinSettings.${state}.note`)}
        onPress={() => setOpen(true)}
      />
      {open && <PinSettingsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
