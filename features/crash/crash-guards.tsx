import { router, usePathname } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { Button } from '@/components/button';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';
import { startCrashReports } from '@/services/crash';
import { i18n } from '@/services/i18n';

import { CrashBoundary, type CrashProps } from './crash-boundary';
import { CrashScreen } from './crash-screen';

/** Leaves the first moments to the first screen. A screen that fails sooner is still reported. */
const START_REPORTS_AFTER_MS = 2000;

function ScreenCrash(crash: CrashProps) {
  const { t } = useTranslation();
  const onToday = usePathname() === '/';
  const goToToday = () => router.dismissTo('/');
  return (
    <CrashScreen {...crash}>
      {!onToday && <Button variant="plain" label={t('common.notFound.home')} onPress={goToToday} />}
    </CrashScreen>
  );
}

/** The app's own frame is gone by now, and with it the theme, the language and the splash's end. */
function AppCrash(crash: CrashProps) {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useEffect(() => void hideAsync(), []);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <CrashScreen {...crash} />
      </ThemeContext>
    </I18nextProvider>
  );
}

/** A navigator's `screenLayout`: one screen's failure leaves the others as they are. */
export const guardScreen = ({ children }: { children: ReactNode }) => (
  <CrashBoundary Fallback={ScreenCrash}>{children}</CrashBoundary>
);

/** Starts crash reports, and catches what no screen's own boundary does. */
export function AppBoundary({ children }: { children: ReactNode }) {
  useEffect(() => {
    const timer = setTimeout(startCrashReports, START_REPORTS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <CrashBoundary Fallback={AppCrash}>{children}</CrashBoundary>;
}
