import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { EmptyState } from '@/components/notice';
import { Screen } from '@/components/screen';
import { WhenLoaded } from '@/components/when-loaded';
import { useToday } from '@/hooks/use-today';

import { CheckInSheet } from './check-in-sheet';
import { CustomTypeSheet } from './custom-type-sheet';
import { DerivedCard } from './derived-card';
import { ReadingSheet } from './reading-sheet';
import { TypeTiles } from './type-tiles';
import { UnitsSheet } from './units-sheet';
import { isInUse, useBodyOverview } from './use-body-overview';
import { useShownUnits } from './use-body-types';
import { WeightHero } from './weight-hero';

type OpenSheet = 'weight' | 'checkIn' | 'units' | 'customType';

export function BodyScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [units] = useShownUnits();
  const { overviews, derived, read } = useBodyOverview();
  const [sheet, open] = useState<OpenSheet | null>(null);
  const close = () => open(null);

  const weight = overviews.find(({ type }) => type.id === 'weight');
  const others = overviews.filter((overview) => overview !== weight && isInUse(overview));

  return (
    <Screen
      tab
      title={t('common.tabs.body')}
      actions={
        <Button
          compact
          variant="soft"
          icon="clipboard-outline"
          label={t('body.checkIn.title')}
          onPress={() => open('checkIn')}
        />
      }
    >
      <WhenLoaded read={read}>
        {weight && <WeightHero {...weight} onAdd={() => open('weight')} />}
        {others.length > 0 ? (
          <TypeTiles overviews={others} />
        ) : (
          <EmptyState
            title={t('body.noSites.title')}
            text={t('body.noSites.text')}
            action={{ label: t('body.noSites.action'), onPress: () => open('checkIn') }}
          />
        )}
        {derived.length > 0 && (
          <DerivedCard values={derived} types={overviews.map(({ type }) => type)} />
        )}
        <Card>
          <ListRow
            icon="download-outline"
            hue="water"
            title={t('body.import.title')}
            note={t('body.import.text')}
            onPress={() => router.push('/import')}
          />
          <ListRow
            icon="add"
            hue="plum"
            title={t('body.custom.new')}
            note={t('body.custom.note')}
            onPress={() => open('customType')}
          />
          <ListRow
            icon="swap-horizontal"
            hue="teal"
            title={t('body.units.title')}
            note={[units.mass, units.length]
              .map((unit) => t(`body.units.short.${unit}`))
              .join(', ')}
            onPress={() => open('units')}
          />
        </Card>
      </WhenLoaded>
      {sheet === 'weight' && weight && (
        <ReadingSheet type={weight.type} date={today} onClose={close} />
      )}
      {sheet === 'checkIn' && <CheckInSheet overviews={overviews} onClose={close} />}
      {sheet === 'units' && <UnitsSheet onClose={close} />}
      {sheet === 'customType' && <CustomTypeSheet onClose={close} />}
    </Screen>
  );
}
