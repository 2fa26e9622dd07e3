import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet';
import { Field } from '@/components/text-field';

import { UnitChips } from './amount-field';
import { useShownUnits } from './use-body-types';

export function UnitsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [units, choose] = useShownUnits();
  return (
    <Sheet
      title={t('body.units.title')}
      text={t('body.units.text')}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      {(['mass', 'length'] as const).map((dimension) => (
        <Field key={dimension} label={t(`body.units.${dimension}`)}>
          <UnitChips
            label={t(`body.units.${dimension}`)}
            value={units[dimension]}
            onChange={choose}
          />
        </Field>
      ))}
    </Sheet>
  );
}
