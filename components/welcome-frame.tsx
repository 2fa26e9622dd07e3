import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { Card } from './card';
import { CircleBackdrop } from './circle-backdrop';
import { Column } from './layout';
import { Screen } from './screen';
import { SprigMark } from './sprig-mark';
import { Heading, Text } from './text';

interface Props {
  title: string;
  text: string;
  children: ReactNode;
  footer?: ReactNode;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.lg },
  brand: { alignItems: 'center' },
  card: { borderRadius: RADIUS.hero, padding: SPACE.gutter, gap: SPACE.md },
});

/** The page around each step that comes before a journal is open. */
export function WelcomeFrame({ title, text, children, footer }: Props) {
  const { t } = useTranslation();
  return (
    <Screen backdrop={<CircleBackdrop />}>
      <Column gap="lg" style={styles.page}>
        <Column gap="xs" style={styles.brand}>
          <SprigMark size={72} />
          <Heading level={1} variant="page" tone="action">
            {t('common.appName')}
          </Heading>
          <Text centered>{t('signIn.tagline')}</Text>
        </Column>
        <Card style={styles.card}>
          <Column gap="xxs">
            <Heading>{title}</Heading>
            <Text tone="supporting">{text}</Text>
          </Column>
          {children}
        </Card>
        {footer}
      </Column>
    </Screen>
  );
}
