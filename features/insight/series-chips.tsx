import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Heading } from '@/components/text';
import { SIZE, SPACE } from '@/constants/theme';
import { MAX_COMPARED } from '@/core/trends';
import type { Series } from '@/hooks/series';

import { idsOf } from './chosen-series';

const styles = StyleSheet.create({
  row: { gap: 6 },
  only: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touch },
  chip: { gap: 2, paddingLeft: 6, paddingRight: SPACE.xs + 2 },
});

interface Props {
  chosen: readonly Series[];
  /** The series with values in the period. The first few are offered in the places left. */
  logged: readonly Series[];
  onChoose: (ids: readonly string[]) => void;
}

/** What is on the chart. A tap takes a series off it, or adds one. */
export function SeriesChips({ chosen, logged, onChoose }: Props) {
  const { t } = useTranslation();
  const ids = idsOf(chosen);
  const offered = logged.filter(({ id }) => !ids.includes(id)).slice(0, MAX_COMPARED - ids.length);

  return (
    <Row wrap style={styles.row}>
      {chosen.map(({ id, name, hue, icon }) =>
        chosen.length === 1 ? (
          <Row key={id} gap="xxs" style={styles.only}>
            <Icon name={icon} tone={hue} size={18} />
            <Heading tone={hue}>{name}</Heading>
          </Row>
        ) : (
          <Chip
            key={id}
            selected
            role="button"
            aria-checked={undefined}
            aria-label={t('insight.choose.remove', { name })}
            label={name}
            hue={hue}
            icon="close"
            onPress={() => onChoose(ids.filter((other) => other !== id))}
            style={styles.chip}
          />
        ),
      )}
      {offered.map(({ id, name }) => (
        <Chip
          key={id}
          aria-label={t('insight.choose.add', { name })}
          label={name}
          icon="add"
          onPress={() => onChoose([...ids, id])}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}
