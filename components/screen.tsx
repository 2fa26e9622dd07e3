import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { FormScrollView } from './keyboard';
import { Column, Row } from './layout';
import { EmptyState } from './notice';
import { Heading } from './text';

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page, overflow: 'hidden' },
  bar: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SPACE.xxs },
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SIZE.tabBar,
  },
  header: { justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1 },
  tabHeader: { minHeight: SIZE.touch },
}));

/** A word cannot break, so where a long one leaves no room the actions go below the title. */
const LONG_WORD = /\S{9}/;

/** Back, or to Today when this screen was opened by a link. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props {
  /** Left out, the screen draws its own header. */
  title?: string;
  /** A tab has a large heading that scrolls away; any other screen has a fixed bar with Back. */
  tab?: boolean;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Drawn behind the content. */
  backdrop?: ReactNode;
  /** The children scroll by themselves, as a long list does, and set their own gutter. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ title, tab, actions, backdrop, fixed, scrollRef, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  const headerScrolls = tab && !fixed;
  const header = title !== undefined && (
    <Row
      gap="sm"
      wrap={LONG_WORD.test(title)}
      style={[styles.header, headerScrolls ? styles.tabHeader : styles.bar]}
    >
      <Row gap="sm" style={styles.title}>
        {!tab && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
        <Heading
          level={1}
          variant={tab ? 'page' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Heading>
      </Row>
      {actions && <Row>{actions}</Row>}
    </Row>
  );

  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      {backdrop}
      {!headerScrolls && header}
      {fixed ? (
        <Column fill>{children}</Column>
      ) : (
        <FormScrollView
          ref={scrollRef}
          bottomOffset={SIZE.control}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {headerScrolls && header}
          {children}
        </FormScrollView>
      )}
    </View>
  );
}

/** For an unknown address, and for a record that is gone. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        title={t('common.notFound.title')}
        text={t('common.notFound.text')}
        action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
