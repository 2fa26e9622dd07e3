import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, HeroCard } from '@/components/card';
import { FactRow } from '@/components/fact-row';
import { IconTile } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { SIZE } from '@/constants/theme';
import { MAX_COLUMNS, MAX_FILE_MB, MAX_PEOPLE, MAX_VALUES } from '@/core/import';
import { useProfile } from '@/hooks/use-profile';
import { numberText } from '@/services/format';

import { HistoryCard } from './history-card';
import { counted } from './import-text';
import { ProgressCard } from './progress-card';
import { READING_SHARE, ReviewScreen } from './review-screen';
import { useImportFile, type Outcome, type Refusal } from './use-import-file';

const HINTS = [
  { key: 'apps', icon: 'scale', hue: 'teal' },
  { key: 'sheets', icon: 'grid', hue: 'sleep' },
  { key: 'safe', icon: 'shield-checkmark', hue: 'energy' },
] as const;

function RefusalNotice({ name, refusal }: { name: string | null; refusal: Refusal }) {
  const { t } = useTranslation();
  return (
    <Notice
      kind="error"
      title={name === null ? t('dataImport.notOpened') : t('dataImport.refused', { name })}
      text={t(`dataImport.problems.${refusal.problem}`, {
        row: refusal.row,
        megabytes: MAX_FILE_MB,
        values: numberText(MAX_VALUES),
        columns: MAX_COLUMNS,
        people: MAX_PEOPLE,
      })}
    />
  );
}

function StartCard({ onPick }: { onPick: () => void }) {
  const { t } = useTranslation();
  const { name } = useProfile();
  return (
    <HeroCard>
      <IconTile name="document-text" size={SIZE.control} />
      <Heading variant="hero">{t('dataImport.start.title')}</Heading>
      <Text tone="supporting">{t('dataImport.start.text', { name })}</Text>
      <Button icon="folder-open" label={t('dataImport.start.pick')} onPress={onPick} />
    </HeroCard>
  );
}

function DoneCard({ outcome, onPick }: { outcome: Outcome; onPick: () => void }) {
  const { t } = useTranslation();
  const { name } = useProfile();
  return (
    <HeroCard>
      <IconTile name="checkmark" size={SIZE.control} />
      <Heading variant="hero" aria-live="polite">
        {t('dataImport.done.title', counted(outcome.count))}
      </Heading>
      <Text tone="supporting">{t('dataImport.done.text', { name })}</Text>
      <Button
        label={t(outcome.hasBody ? 'dataImport.done.body' : 'dataImport.done.insight')}
        onPress={() =>
          router.dismissTo(
            outcome.hasBody
              ? '/body'
              : { pathname: '/insight', params: { showing: outcome.lastDate } },
          )
        }
      />
      <Button variant="soft" label={t('dataImport.done.another')} onPress={onPick} />
    </HeroCard>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const { state, pick, close, finish } = useImportFile();

  if (state.step === 'open') {
    return <ReviewScreen name={state.name} file={state.file} onClose={close} onDone={finish} />;
  }
  if (state.step === 'reading') {
    return (
      <Screen title={t('dataImport.title')}>
        <ProgressCard
          name={state.name}
          title={t('dataImport.reading')}
          progress={state.progress * READING_SHARE}
          onCancel={close}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('dataImport.title')}>
      {state.step === 'refused' && <RefusalNotice name={state.name} refusal={state.refusal} />}
      {state.step === 'done' ? (
        <DoneCard outcome={state.outcome} onPick={pick} />
      ) : (
        <StartCard onPick={pick} />
      )}
      <HistoryCard onUndone={close} />
      <Card title={t('dataImport.hints.title')}>
        {HINTS.map(({ key, icon, hue }) => (
          <FactRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`dataImport.hints.${key}.title`)}
            note={t(`dataImport.hints.${key}.text`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
