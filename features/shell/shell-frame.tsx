import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme, View } from 'react-native';

import { KeyboardProvider } from '@/components/keyboard';
import { Toasts } from '@/components/toast';
import { FONT_FILES } from '@/constants/fonts';
import { SIZE, THEMES } from '@/constants/theme';
import { ThemeContext, themedStyles } from '@/hooks/use-theme';
import { i18n } from '@/services/i18n';

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: theme.inset },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.column,
    backgroundColor: theme.page,
    boxShadow: theme.depth.raised,
  },
}));

function CentredColumn({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Theme, language and fonts. The splash screen stays until the content is `ready`. */
export function ShellFrame({ ready, children }: { ready: boolean; children: ReactNode }) {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  // A browser swaps a font in when it arrives; a phone would keep the text it first measured.
  const shown = ready && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => {
    if (shown) void hideAsync();
  }, [shown]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.dark,
    colors: { ...DefaultTheme.colors, background: theme.page },
  };
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <ThemeProvider value={navigationTheme}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <CentredColumn>
              {shown && children}
              <Toasts />
            </CentredColumn>
          </KeyboardProvider>
        </ThemeProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}
