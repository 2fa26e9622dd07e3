import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Column } from '@/components/layout';
import { ProgressTrack } from '@/components/progress-track';
import { Heading, Text } from '@/components/text';

interface Props {
  name: string;
  title: string;
  progress: number;
  onCancel?: () => void;
}

export function ProgressCard({ name, title, progress, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="label" tone="action" numberOfLines={2}>
          {name}
        </Text>
        <Heading variant="hero">{title}</Heading>
      </Column>
      <ProgressTrack label={title} progress={progress} />
      {onCancel ? (
        <Button variant="soft" label={t('common.cancel')} onPress={onCancel} />
      ) : (
        <Text variant="note" tone="supporting">
          {t('dataImport.allOrNothing')}
        </Text>
      )}
    </HeroCard>
  );
}
