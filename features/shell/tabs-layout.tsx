import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { guardScreen } from '@/features/crash';
import { themedStyles } from '@/hooks/use-theme';
import { tick } from '@/services/haptics';

import { TabScene } from './tab-scene';
import { usePreparedTabs } from './use-prepared-tabs';

const TABS = [
  { route: 'index', label: 'today', icon: 'sunny' },
  { route: 'insight', label: 'insight', icon: 'analytics' },
  { route: 'body', label: 'body', icon: 'body' },
  { route: 'companion', label: 'companion', icon: 'chatbubble-ellipses' },
  { route: 'more', label: 'more', icon: 'grid' },
] as const;

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xxs,
    borderTopWidth: 1,
    borderTopColor: theme.hairline,
    backgroundColor: theme.panel,
  },
  tab: {
    flexGrow: 1,
    height: SIZE.tabBar - 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
  },
  icon: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inset,
  },
  activeIcon: { backgroundColor: theme.hues.action.wash },
}));

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  usePreparedTabs({ state, navigation });

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const active = state.routes[state.index]?.name === route;
        const tone = active ? 'action' : 'supporting';
        const open = () => {
          tick();
          navigation.navigate(route);
        };
        return (
          <Tappable key={route} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
            <View style={[styles.icon, active && styles.activeIcon]}>
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} size={21} />
            </View>
            <Text variant="small" tone={tone} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${label}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={(screen) => <TabScene>{guardScreen(screen)}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
