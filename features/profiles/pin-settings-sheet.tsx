import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { hashPin } from '@/core/profiles';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/services/toasts';

import { PinCheck } from './pin-check';
import { PinInput } from './pin-input';
import { useProfileAccess } from './profile-access';
import { useUpdateProfile } from './use-update-profile';

type Step =
  | { name: 'current' }
  | { name: 'options' }
  | { name: 'choose'; mismatched?: true }
  | { name: 'repeat'; pin: string };

/** Sets a PIN, or after the current one, changes or removes it. */
export function PinSettingsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { acceptPin } = useProfileAccess();
  const profile = useProfile();
  const update = useUpdateProfile();
  const [reached, setStep] = useState<Step | null>(null);
  const step: Step = reached ?? { name: profile.pinHash ? 'current' : 'choose' };

  const store = async (pinHash: string | null) => {
    if (pinHash) acceptPin(pinHash);
    if (!(await update({ pinHash }))) return;
    showToast({ text: t(pinHash ? 'profiles.pinSettings.saved' : 'profiles.pinSettings.removed') });
    onClose();
  };
  return (
    <Sheet
      title={t(`profiles.pinSettings.${step.name}.title`)}
      text={t(`profiles.pinSettings.${step.name}.text`)}
      onClose={onClose}
    >
      {step.name === 'current' && (
        <PinCheck profile={profile} onPassed={() => setStep({ name: 'options' })} />
      )}
      {step.name === 'options' && (
        <>
          <OptionCard
            icon="keypad"
            title={t('profiles.pinSettings.change')}
            onPress={() => setStep({ name: 'choose' })}
          />
          <OptionCard
            icon="lock-open"
            hue="error"
            title={t('profiles.pinSettings.remove')}
            onPress={() => store(null)}
          />
        </>
      )}
      {step.name === 'choose' && (
        <PinInput
          label={t('profiles.pinSettings.newPin')}
          error={step.mismatched && t('profiles.pin.mismatch')}
          onComplete={(pin) => setStep({ name: 'repeat', pin })}
        />
      )}
      {step.name === 'repeat' && (
        <PinInput
          label={t('profiles.pin.again')}
          onComplete={(pin) =>
            pin === step.pin
              ? store(hashPin(pin, newId()))
              : setStep({ name: 'choose', mismatched: true })
          }
        />
      )}
    </Sheet>
  );
}
