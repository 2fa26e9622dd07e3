import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/button';
import { Icon, IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Heading, Text } from '@/components/text';
import { builtInKeyOf, shownUnit, type DayValue, type MetricDef } from '@/core/metrics';
import { isProviderSource } from '@/core/records';
import type { UnitSystem } from '@/core/schemas';
import { metricLook, metricName } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { i18n } from '@/services/i18n';

import { dayValueText, ratingWord } from './day-value-text';

const styles = StyleSheet.create({
  header: { gap: 0, minHeight: 50, justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 100, paddingVertical: 2, paddingRight: 6 },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
});

/** What the bare amounts on the pills mean, until a value shows the unit. */
function hintOf(metric: MetricDef, system: UnitSystem): string | undefined {
  const key = builtInKeyOf(metric);
  const unit = shownUnit(metric, system).name;
  if (key === 'caffeine') return i18n.t('today.caffeineHint');
  return unit && (key === 'water' || !key) ? i18n.t('metrics.list.inUnit', { unit }) : undefined;
}

function captionOf(metric: MetricDef, shown: DayValue): string | undefined {
  if (shown.source === 'manual') return ratingWord(metric, shown.value);
  if (isProviderSource(shown.source)) {
    return i18n.t('today.syncedFrom', { source: i18n.t(`workouts.sources.${shown.source}`) });
  }
  return i18n.t(shown.source === 'file_import' ? 'today.imported' : 'today.synced');
}

function Title({ metric, caption }: { metric: MetricDef; caption: string | undefined }) {
  const { hue, icon } = metricLook(metric);
  return (
    <Row style={styles.title}>
      <IconTile name={icon} hue={hue} size={30} />
      <Column fill>
        <Heading variant="strong">{metricName(metric)}</Heading>
        {caption !== undefined && (
          <Text variant="small" tone="quiet">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface Props {
  metric: MetricDef;
  shown: DayValue | null;
  onUndo: (() => void) | undefined;
  onEdit: () => void;
}

/** Undo sits here rather than in a toast, which would cover the next control to be tapped. */
export function MetricCardHeader({ metric, shown, onUndo, onEdit }: Props) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const name = metricName(metric);
  const text = shown ? dayValueText(metric, shown.value, unitSystem) : t('today.notLogged');

  return (
    <Row wrap style={styles.header}>
      <Title
        metric={metric}
        caption={shown ? captionOf(metric, shown) : hintOf(metric, unitSystem)}
      />
      {onUndo && (
        <IconButton
          plain
          icon="arrow-undo"
          tone="supporting"
          label={t('today.undo', { name })}
          onPress={onUndo}
        />
      )}
      <Tappable
        aria-label={t('today.editValue', { name, value: text })}
        onPress={onEdit}
        style={styles.value}
      >
        <Text
          testID="day-value"
          aria-live="polite"
          variant={shown ? 'strong' : 'note'}
          tone={shown ? metricLook(metric).hue : 'quiet'}
        >
          {text}
        </Text>
        <Icon name="create-outline" tone="supporting" size={16} />
      </Tappable>
    </Row>
  );
}
