import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import type { Profile } from '@/core/schemas';

import { ForgotPin } from './forgot-pin';
import { PinInput } from './pin-input';
import { usePinGuess } from './use-pin-guess';

export function PinCheck({ profile, onPassed }: { profile: Profile; onPassed: () => void }) {
  const { t } = useTranslation();
  const { guess, outcome, waitMinutes } = usePinGuess(profile, onPassed);
  const failed = outcome === 'wrong' || outcome === 'uncounted';
  return (
    <>
      {waitMinutes > 0 ? (
        <Notice
          kind="caution"
          title={t('profiles.pin.tooMany')}
          text={t('profiles.pin.wait', { count: waitMinutes })}
        />
      ) : (
        <PinInput
          label={t('profiles.pin.label')}
          error={failed ? t(`profiles.pin.${outcome}`) : undefined}
          onComplete={guess}
        />
      )}
      <ForgotPin profileId={profile.id} />
    </>
  );
}
