import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/chip';
import { FactRow } from '@/components/fact-row';
import { Column } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import type { UnitSystem } from '@/core/schemas';
import { useUpdateProfile } from '@/features/profiles';
import { useProfile } from '@/hooks/use-profile';

const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];

export function HideStreaksRow() {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  return (
    <SwitchRow
      icon="flame"
      hue="mood"
      title={t('settings.hideStreaks.title')}
      note={t('settings.hideStreaks.note')}
      value={useProfile().hideStreaks}
      onChange={(hideStreaks) => update({ hideStreaks })}
    />
  );
}

export function UnitsRow() {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const { unitSystem } = useProfile();
  return (
    <Column gap="xs">
      <FactRow
        icon="scale"
        hue="slate"
        title={t('settings.units.title')}
        note={t(`settings.units.${unitSystem}.examples`)}
      />
      <ChoiceChips
        label={t('settings.units.title')}
        choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}.name`) }))}
        value={unitSystem}
        onChange={(chosen) => update({ unitSystem: chosen })}
      />
    </Column>
  );
}
