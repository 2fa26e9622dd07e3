import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { useProfile } from '@/hooks/use-profile';

import { PinSettingsSheet } from './pin-settings-sheet';

export function PinSettingsRow() {
  const { t } = useTranslation();
  const state = useProfile().pinHash ? 'on' : 'off';
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={state === 'on' ? 'lock-closed' : 'lock-open'}
        hue="sleep"
        title={t(`profiles.pinSettings.${state}.title`)}
        note={t(`profiles.pinSettings.${state}.note`)}
        onPress={() => setOpen(true)}
      />
      {open && <PinSettingsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
