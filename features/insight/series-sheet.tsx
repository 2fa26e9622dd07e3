import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { EmptyState, Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Heading } from '@/components/text';
import { TextField } from '@/components/text-field';
import { groupBy } from '@/core/collections';
import { MAX_COMPARED } from '@/core/trends';
import type { Series } from '@/hooks/series';

const styles = StyleSheet.create({ ownLine: { width: '100%' } });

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
  const [refusedId, setRefusedId] = useState<string | null>(null);

  const matches = offered.filter(({ name }) => searchable(name).includes(searchable(query)));

  const toggle = (id: string) => {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    if (next.length > MAX_COMPARED) return setRefusedId(id);
    setRefusedId(null);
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
              <Fragment key={series.id}>
                <Chip
                  label={series.name}
                  icon={series.icon}
                  hue={series.hue}
                  selected={ids.includes(series.id)}
                  onPress={() => toggle(series.id)}
                />
                {refusedId === series.id && (
                  <View style={styles.ownLine}>
                    <Notice
                      title={t('insight.choose.full')}
                      text={t('insight.choose.makeRoom', { name: series.name })}
                    />
                  </View>
                )}
              </Fragment>
            ))}
          </Row>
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
