import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import type { CrashProps } from './crash-boundary';

const useStyles = themedStyles((theme) => ({
  page: { backgroundColor: theme.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SIZE.control,
  },
}));

export function CrashScreen({
  error,
  repeated,
  retry,
  children,
}: CrashProps & { children?: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  // Expo's name for a piece of the web app that could not be fetched.
  const kind = error instanceof Error && error.name === 'AsyncRequireError' ? 'notLoaded' : 'broke';
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <HeroCard hue="energy">
        <IconTile name={kind === 'broke' ? 'bandage' : 'cloud-offline'} hue="caution" size={52} />
        <Column gap="xxs" role="alert">
          <Heading level={1} variant="hero">
            {t(`crash.${kind}.title`)}
          </Heading>
          <Text tone="supporting">{t(`crash.${kind}.text`)}</Text>
        </Column>
        <Button label={t('common.retry')} onPress={retry} />
        {repeated && (
          <Button variant="soft" label={t('crash.restart')} onPress={() => reloadAppAsync()} />
        )}
        {children}
      </HeroCard>
    </ScrollView>
  );
}
