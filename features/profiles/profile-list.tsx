import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/list-row';
import { useProfiles } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { PinCheckSheet } from './pin-check-sheet';
import { recentPinResetText } from './pin-reset-text';
import { useProfileAccess } from './profile-access';

interface Props {
  /** The profile that is open already, and what choosing it does. */
  current?: { id: string; onPress: () => void };
}

export function ProfileList({ current }: Props) {
  const { t } = useTranslation();
  const { open } = useProfileAccess();
  const profiles = useProfiles();
  const today = useToday();
  const [askedId, setAskedId] = useState<string | null>(null);
  const asked = profiles.find(({ id }) => id === askedId);

  return (
    <Column gap="sm">
      {profiles.map((profile) => {
        const { id, name, pinHash } = profile;
        const isOpen = id === current?.id;
        const notes = [
          isOpen && t('profiles.picker.open'),
          pinHash && t('profiles.picker.locked'),
          recentPinResetText(profile, today),
        ].filter(Boolean);
        const note = notes.length > 0 ? notes.join(' · ') : undefined;
        const enter = () => (pinHash ? setAskedId(id) : open(profile));
        return (
          <OptionCard
            key={id}
            title={name}
            note={note}
            recommended={isOpen}
            leading={<Avatar name={name} />}
            trailing={
              isOpen ? (
                <Icon name="checkmark-circle" tone="action" size={24} />
              ) : pinHash ? (
                <Icon name="lock-closed" tone="supporting" size={18} />
              ) : undefined
            }
            onPress={isOpen ? current.onPress : enter}
          />
        );
      })}
      {asked && (
        <PinCheckSheet
          profiles={[asked]}
          onPassed={() => open(asked)}
          onClose={() => setAskedId(null)}
        />
      )}
    </Column>
  );
}
