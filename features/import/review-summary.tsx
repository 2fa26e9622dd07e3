import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { useToday } from '@/hooks/use-today';
import { spanText } from '@/services/format';
import { i18n } from '@/services/i18n';

import type { Review } from './import-actions';
import { counted } from './import-text';

function headlineOf({ preview: { questions, readings } }: Review) {
  if (questions.some(({ kind }) => kind === 'columns')) {
    return [
      i18n.t('dataImport.settings.columns.question'),
      i18n.t('dataImport.settings.columns.why'),
    ];
  }
  if (questions.length > 0) {
    return [
      i18n.t('dataImport.review.questions', { count: questions.length }),
      i18n.t('dataImport.review.neverGuesses'),
    ];
  }
  return readings.length > 0
    ? [i18n.t('dataImport.readings', counted(readings.length))]
    : [i18n.t('dataImport.review.nothing'), i18n.t('dataImport.review.seeSkipped')];
}

interface Props {
  name: string;
  review: Review;
  onClose: () => void;
}

export function ReviewSummary({ name, review, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { preview, plan } = review;
  const [headline, text] = headlineOf(review);
  const skipped = preview.skipped.reduce((sum, { count }) => sum + count, 0);

  return (
    <HeroCard>
      <Row>
        <Column fill gap="xxs">
          <Text variant="label" tone="action" numberOfLines={2}>
            {name}
          </Text>
          <Heading variant="hero" aria-live="polite">
            {headline}
          </Heading>
        </Column>
        <IconButton
          plain
          icon="close"
          tone="supporting"
          label={t('dataImport.review.close')}
          onPress={onClose}
        />
      </Row>
      <Text tone="supporting">{text ?? (preview.span && spanText(preview.span, today))}</Text>
      <Row wrap>
        <Badge hue="slate" label={t('dataImport.rows', counted(preview.rows))} />
        {plan && plan.alreadyHeld > 0 && (
          <Badge icon="checkmark" label={t('dataImport.review.held', counted(plan.alreadyHeld))} />
        )}
        {skipped > 0 && (
          <Badge hue="caution" label={t('dataImport.review.skipped', counted(skipped))} />
        )}
      </Row>
    </HeroCard>
  );
}
