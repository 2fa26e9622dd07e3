import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { OptionCard } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { naturalId, put, remove } from '@/core/records';
import type { Range } from '@/core/trends';
import type { Series } from '@/hooks/series';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';

import { idsOf, seriesWithIds } from './chosen-series';
import type { ChangeView } from './use-insight-view';

interface Props {
  series: readonly Series[];
  chosen: readonly Series[];
  range: Range;
  onOpen: ChangeView;
  onClose: () => void;
}

export function SavedSheet({ series, chosen, range, onOpen, onClose }: Props) {
  const { t } = useTranslation();
  const save = useSave();
  const profileId = useProfile().id;
  const saved = [...useRecords('comparison').rows].sort((a, b) => b.updatedAt - a.updatedAt);

  const nameOf = (members: readonly Series[]) =>
    members.map(({ name }) => name).join(' + ') || t('insight.saved.gone');
  // The same comparison saved on two devices is one record.
  const currentId = naturalId(profileId, 'comparison', range, ...idsOf(chosen).sort());
  const saveCurrent = () =>
    void save([put('comparison', { id: currentId, profileId, seriesIds: idsOf(chosen), range })]);

  return (
    <Sheet
      title={t('insight.saved.title')}
      text={t('insight.saved.text')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      {chosen.length > 0 && !saved.some(({ id }) => id === currentId) && (
        <Button
          icon="bookmark"
          label={t('insight.saved.save', { name: nameOf(chosen) })}
          onPress={saveCurrent}
        />
      )}
      {saved.map((comparison) => {
        const members = seriesWithIds(series, comparison.seriesIds);
        const open = () => {
          onClose();
          onOpen({ seriesIds: comparison.seriesIds, range: comparison.range, end: null });
        };
        return (
          <Row key={comparison.id} gap="xxs">
            <Column fill>
              <OptionCard
                title={nameOf(members)}
                note={t(`insight.range.long.${comparison.range}`)}
                recommended={comparison.id === currentId}
                disabled={members.length === 0}
                onPress={open}
              />
            </Column>
            <IconButton
              plain
              icon="trash-outline"
              tone="supporting"
              label={t('insight.saved.remove', { name: nameOf(members) })}
              onPress={() =>
                void save([remove('comparison', comparison)], t('insight.saved.removed'))
              }
            />
          </Row>
        );
      })}
    </Sheet>
  );
}
