import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/chip';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import type { Setting } from '@/core/import';

import { namesText, optionText } from './import-text';
import type { Choose } from './use-review';

/** One decision about a file: a question where the file leaves it open, else a plain setting. */
export function SettingField({ setting, onChoose }: { setting: Setting; onChoose: Choose }) {
  const { t } = useTranslation();
  const { kind, keys, asked, example, options, value } = setting;
  const about = { example, columns: namesText(setting.columns) };
  const label = t(`dataImport.settings.${kind}.${asked ? 'question' : 'label'}`, about);

  return (
    <Column gap="xs">
      <Column>
        <Text variant={asked ? 'strong' : 'label'}>{label}</Text>
        {asked && (
          <Text variant="note" tone="supporting">
            {t(`dataImport.settings.${kind}.why`, about)}
          </Text>
        )}
      </Column>
      <ChoiceChips
        label={label}
        choices={options.map((option) => ({ value: option, label: optionText(setting, option) }))}
        value={value}
        onChange={(option) => onChoose(keys, option)}
      />
    </Column>
  );
}
