import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import type { Profile } from '@/core/schemas';
import { PinCheckSheet } from '@/features/profiles';

interface Props {
  /** The profiles that would go. */
  profiles: readonly Profile[];
  title: string;
  text: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for each PIN, and then for a typed word. */
export function DeletionSheet({ profiles, onConfirm, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const [pinsPassed, setPinsPassed] = useState(false);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  if (!pinsPassed) {
    return (
      <PinCheckSheet
        profiles={profiles}
        onPassed={() => setPinsPassed(true)}
        onClose={sheet.onClose}
      />
    );
  }

  const word = t('settings.deletion.word');
  const matches = typed.trim().toUpperCase() === word;
  return (
    <ConfirmSheet {...sheet} onConfirm={matches ? onConfirm : () => setTried(true)}>
      {children}
      <TextField
        label={t('settings.deletion.label', { word })}
        hint={t('settings.deletion.exportFirst')}
        error={tried && !matches ? t('settings.deletion.mistyped', { word }) : undefined}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
