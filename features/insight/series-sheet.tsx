import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { EmptyState, Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Heading } from '@/components/text';
import { TextField } from '@/components/text-field';
import { groupBy } from '@/core/collections';
import { MAX_COMPARED } from '@/core/trends';
import type { Series } from '@/hooks/series';

/** Without case, accents or outer spaces. */
const searchable = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

interface Props {
  offered: readonly Series[];
  initialIds: readonly string[];
  onChoose: (ids: readonly string[]) => void;
  onClose: () => void;
}

export function SeriesSheet({ offered, initialIds, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [ids, setIds] = useState(initialIds);
  const [refused, setRefused] = useState<Series | null>(null);

  const matches = offered.filter(({ name }) => searchable(name).includes(searchable(query)));

  const toggle = (series: Series) => {
    const next = ids.includes(series.id)
      ? ids.filter((id) => id !== series.id)
      : [...ids, series.id];
    if (next.length > MAX_COMPARED) return setRefused(series);
    setRefused(null);
    setIds(next);
    // With everything unticked, the chart keeps its last series until another is chosen.
    if (next.length > 0) onChoose(next);
  };

  return (
    <Sheet
      title={t('insight.choose.title')}
      text={t('insight.choose.count', { chosen: ids.length, limit: MAX_COMPARED })}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      <TextField
        label={t('insight.choose.search')}
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {[...groupBy(matches, ({ group }) => group)].map(([group, members]) => (
        <Column key={group} gap="xs" role="group" aria-label={t(`insight.choose.groups.${group}`)}>
          <Heading level={3} variant="kicker" tone="supporting">
            {t(`insight.choose.groups.${group}`)}
          </Heading>
          <Row wrap>
            {members.map((series) => (
              <Chip
                key={series.id}
                label={series.name}
                icon={series.icon}
                hue={series.hue}
                selected={ids.includes(series.id)}
                onPress={() => toggle(series)}
              />
            ))}
          </Row>
          {refused?.group === group && (
            <Notice
              title={t('insight.choose.full')}
              text={t('insight.choose.makeRoom', { name: refused.name })}
            />
          )}
        </Column>
      ))}
      {matches.length === 0 && (
        <EmptyState
          title={t('insight.choose.noMatch')}
          action={{ label: t('insight.choose.clearSearch'), onPress: () => setQuery('') }}
        />
      )}
    </Sheet>
  );
}
