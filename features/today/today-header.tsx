import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useClock } from '@/hooks/use-today';

import { partOfDay } from './part-of-day';

const styles = StyleSheet.create({
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});

export function TodayHeader() {
  const { t } = useTranslation();
  const { name } = useProfile();
  const part = useClock(partOfDay);
  return (
    <Row>
      <Tappable
        aria-label={t('today.switchProfile', { name })}
        onPress={() => router.push('/profiles')}
        style={styles.profile}
      >
        <Avatar name={name} />
        <Column fill>
          <Text variant="small" tone="action">
            {t(`today.greetings.${part}`)}
          </Text>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
        </Column>
      </Tappable>
      <IconButton
        icon="options-outline"
        label={t('today.chooseMetrics')}
        onPress={() => router.push('/metrics')}
      />
    </Row>
  );
}
