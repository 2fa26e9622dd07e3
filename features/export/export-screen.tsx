import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { FactRow } from '@/components/fact-row';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SIZE } from '@/constants/theme';
import { PinCheckSheet } from '@/features/profiles';
import { useProfile } from '@/hooks/use-profile';
import { useProfiles } from '@/hooks/use-records';
import { useIsOffline } from '@/hooks/use-session';

import { ExportStatus } from './export-status';
import { useExport } from './use-export';

const CONTENTS = [
  { key: 'csv', icon: 'grid', hue: 'done' },
  { key: 'json', icon: 'code-slash', hue: 'sleep' },
  { key: 'open', icon: 'lock-open', hue: 'caution' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const profiles = useProfiles();
  const isOffline = useIsOffline();
  const exporting = useExport();
  const { state, start, cancel } = exporting;
  const isBusy = state.step === 'syncing' || state.step === 'downloading';

  return (
    <Screen title={t('dataExport.title')}>
      <Text tone="supporting">{t('dataExport.intro')}</Text>
      {isOffline && state.step === 'idle' && (
        <Notice kind="offline" title={t('common.offline')} text={t('dataExport.offline')} />
      )}
      <Column gap="sm">
        <OptionCard
          leading={<Avatar name={profile.name} size={SIZE.touch} />}
          title={t('dataExport.profile')}
          note={t('dataExport.profileNote', { name: profile.name })}
          disabled={isBusy}
          onPress={() => start({ profile, cleared: [] })}
        />
        <OptionCard
          icon="people"
          title={t('dataExport.everything')}
          note={t('dataExport.everythingNote', { count: profiles.length })}
          disabled={isBusy}
          onPress={() => start({ profile: null, cleared: [] })}
        />
      </Column>
      <ExportStatus {...exporting} />

      <Card title={t('dataExport.contents.title')}>
        {CONTENTS.map(({ key, icon, hue }) => (
          <FactRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`dataExport.contents.${key}.title`)}
            note={t(`dataExport.contents.${key}.text`)}
          />
        ))}
      </Card>

      {state.step === 'locked' && (
        <PinCheckSheet
          profiles={state.profiles}
          onClose={cancel}
          onPassed={() =>
            start({
              ...state.job,
              cleared: [...state.job.cleared, ...state.profiles.map(({ id }) => id)],
            })
          }
        />
      )}
    </Screen>
  );
}
