import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { Field, useFieldStyles, type FieldProps } from '@/components/text-field';
import type { MetricDef } from '@/core/metrics';
import { metricLook, metricName } from '@/features/metrics';

interface Props extends FieldProps {
  metrics: readonly MetricDef[];
  value: MetricDef;
  onChange: (metricId: string) => void;
}

export function MetricField({ metrics, value, onChange, ...field }: Props) {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { icon, hue } = metricLook(value);

  const choose = (metricId: string) => {
    setOpen(false);
    if (metricId !== value.id) onChange(metricId);
  };

  return (
    <Field {...field}>
      <Tappable
        aria-label={t('common.labelled', { label: field.label, value: metricName(value) })}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <Icon name={icon} tone={hue} />
        <Column fill>
          <Text>{metricName(value)}</Text>
        </Column>
        <Icon name="chevron-down" tone="supporting" size={18} />
      </Tappable>
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <ChoiceChips
            label={field.label}
            choices={metrics.map((metric) => ({
              value: metric.id,
              label: metricName(metric),
              icon: metricLook(metric).icon,
            }))}
            value={value.id}
            onChange={choose}
          />
        </Sheet>
      )}
    </Field>
  );
}
