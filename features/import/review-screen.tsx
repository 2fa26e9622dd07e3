import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ProgressTrack } from '@/components/progress-track';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { WhenLoaded } from '@/components/when-loaded';
import { canReplace, type CsvFile, type Setting } from '@/core/import';

import { ColumnsCards } from './columns-cards';
import { counted } from './import-text';
import { ProgressCard } from './progress-card';
import { useStyles } from './review-screen.styles';
import { ReviewSummary } from './review-summary';
import { SettingField } from './setting-field';
import { SkippedCard } from './skipped-card';
import type { Outcome } from './use-import-file';
import { useReview, type Choose } from './use-review';
import { useSaveImport } from './use-save-import';

/** The share of the first wait that goes to reading the file, before it is previewed. */
export const READING_SHARE = 0.4;

function SettingsCard(props: { title: string; settings: Setting[]; onChoose: Choose }) {
  if (props.settings.length === 0) return null;
  return (
    <Card title={props.title}>
      <Column gap="gutter">
        {props.settings.map((setting) => (
          <SettingField key={setting.keys[0]} setting={setting} onChoose={props.onChoose} />
        ))}
      </Column>
    </Card>
  );
}

function DifferingCard(props: {
  count: number;
  replace: boolean;
  onChange: (on: boolean) => void;
}) {
  const { t } = useTranslation();
  const differing = t('dataImport.differing.text', counted(props.count));
  return canReplace(props.count) ? (
    <Card>
      <SwitchRow
        title={t('dataImport.differing.replace')}
        note={differing}
        value={props.replace}
        onChange={props.onChange}
      />
    </Card>
  ) : (
    <Notice kind="caution" title={differing} text={t('dataImport.differing.tooMany')} />
  );
}

interface Props {
  name: string;
  file: CsvFile;
  onClose: () => void;
  onDone: (outcome: Outcome) => void;
}

export function ReviewScreen({ name, file, onClose, onDone }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { review, progress, onChoose, hasChoices, isStale, failed, retry } = useReview(file);
  const saving = useSaveImport(name, onDone);
  const guard = useLeaveGuard(hasChoices && saving.progress === null);
  const [replace, setReplace] = useState(false);

  if (!review || failed || saving.progress !== null) {
    return (
      <Screen title={t('dataImport.title')}>
        <WhenLoaded read={{ status: failed ? 'failed' : 'ready', retry }}>
          {saving.progress === null ? (
            <ProgressCard
              name={name}
              title={t('dataImport.reading')}
              progress={READING_SHARE + (1 - READING_SHARE) * progress}
              onCancel={onClose}
            />
          ) : (
            <ProgressCard
              name={name}
              title={t('dataImport.importing')}
              progress={saving.progress}
            />
          )}
        </WhenLoaded>
        {guard.question}
      </Screen>
    );
  }

  const { preview, plan } = review;
  const count = plan
    ? plan.added + (replace && canReplace(plan.differing) ? plan.differing : 0)
    : 0;
  const idleLabel = t(plan ? 'dataImport.review.nothingNew' : 'dataImport.title');

  return (
    <Screen fixed title={t('dataImport.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <ReviewSummary name={name} review={review} onClose={onClose} />
        <SettingsCard
          title={t('dataImport.review.asked')}
          settings={preview.asked}
          onChoose={onChoose}
        />
        {plan && plan.differing > 0 && (
          <DifferingCard count={plan.differing} replace={replace} onChange={setReplace} />
        )}
        <ColumnsCards review={review} onChoose={onChoose} />
        <SettingsCard
          title={t('dataImport.review.dates')}
          settings={preview.settings.filter(({ asked }) => !asked)}
          onChoose={onChoose}
        />
        {preview.fromUtc && (
          <Text variant="note" tone="supporting">
            {t('dataImport.review.fromUtc')}
          </Text>
        )}
        <SkippedCard groups={preview.skipped} />
      </ScrollView>

      <View style={styles.footer}>
        {isStale && progress > 0 && (
          <ProgressTrack height={4} label={t('dataImport.reading')} progress={progress} />
        )}
        {saving.failed && (
          <Notice
            kind="error"
            title={t('dataImport.notSaved')}
            text={t('dataImport.notSavedText')}
          />
        )}
        <Button
          label={count > 0 ? t('dataImport.review.import', counted(count)) : idleLabel}
          disabled={count === 0}
          busy={isStale}
          onPress={() => saving.save(preview, replace)}
        />
      </View>
      {guard.question}
    </Screen>
  );
}
