import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chip, type Choice } from '@/components/chip';
import { Row } from '@/components/layout';
import { OptionCard } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Field } from '@/components/text-field';
import {
  LEAVE_OUT,
  NEW_TARGETS,
  targetsOf,
  type ColumnPreview,
  type Destination,
  type Target,
} from '@/core/import';

import { SettingField } from './setting-field';
import type { Choose } from './use-review';
import { useTargetDisplay } from './use-target-display';

interface Props {
  column: ColumnPreview;
  destination: Destination;
  onChoose: Choose;
  onClose: () => void;
}

interface PickerProps extends Pick<Props, 'destination'> {
  chosen: string | null;
  onPick: (choice: string) => void;
}

function TargetPicker({ destination, chosen, onPick }: PickerProps) {
  const { t } = useTranslation();
  const { lookOf } = useTargetDisplay();
  const targets = targetsOf(destination);
  const choiceOf = (target: Target) => ({ value: target.id, label: lookOf(target).name });
  const groups: [string, Choice<string>[]][] = [
    [
      t('dataImport.sheet.create'),
      NEW_TARGETS.map((value) => ({ value, icon: 'add', label: t(`dataImport.sheet.${value}`) })),
    ],
    [t('dataImport.sheet.metrics'), targets.filter(({ kind }) => kind === 'metric').map(choiceOf)],
    [t('dataImport.sheet.body'), targets.filter(({ kind }) => kind !== 'metric').map(choiceOf)],
  ];

  return groups.map(([title, choices]) => (
    <Field key={title} label={title}>
      <Row wrap role="radiogroup" aria-label={title}>
        {choices.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={icon}
            selected={value === chosen}
            onPress={() => onPick(value)}
          />
        ))}
      </Row>
    </Field>
  ));
}

/** Changes where one column goes and how it is read. */
export function ColumnSheet({ column, destination, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { lookOf, readingText } = useTargetDisplay();
  const { key, name, choice, target, settings, example } = column;
  const [isChanging, setChanging] = useState(false);
  const isPicking = isChanging || choice === LEAVE_OUT;
  const look = target && lookOf(target);
  const isOpen = settings.some(({ value }) => value === null);
  const result = example.reading
    ? t('dataImport.columns.example', { text: example.text, value: readingText(example.reading) })
    : t('dataImport.sheet.noReadings');

  return (
    <Sheet
      title={t('dataImport.quoted', { name })}
      text={isPicking ? t('dataImport.sheet.pick', { example: example.text }) : undefined}
      closeLabel={t(isPicking ? 'common.cancel' : 'common.done')}
      onClose={onClose}
    >
      {isPicking ? (
        <TargetPicker
          destination={destination}
          chosen={choice}
          onPick={(picked) => {
            onChoose([key], picked);
            setChanging(false);
          }}
        />
      ) : (
        <>
          <OptionCard
            aria-label={t('dataImport.sheet.change', { name: look?.name ?? name })}
            title={look?.name ?? name}
            note={isOpen ? t('dataImport.columns.waiting') : result}
            icon={look?.icon ?? 'add'}
            hue={look?.hue}
            onPress={() => setChanging(true)}
          />
          {settings.map((setting) => (
            <SettingField key={setting.kind} setting={setting} onChoose={onChoose} />
          ))}
          <Button
            variant="soft"
            hue="slate"
            label={t('dataImport.sheet.leaveOut')}
            onPress={() => {
              onChoose([key], LEAVE_OUT);
              onClose();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
