import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { useSyncNews, useSyncSummary } from './use-sync-summary';

const useStyles = themedStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: theme.hairline,
  },
}));

function Strip() {
  const styles = useStyles();
  const { hues } = useTheme();
  const { icon, hue, title, text } = useSyncSummary();
  return (
    <View aria-live="polite">
      <Tappable
        onPress={() => router.push('/sync-status')}
        style={[styles.strip, { backgroundColor: hues[hue].wash }]}
      >
        <Icon name={icon} tone={hue} />
        <Column fill>
          <Text variant="label" tone={hue}>
            {title}
          </Text>
          <Text variant="small">{text}</Text>
        </Column>
        <Icon name="chevron-forward" tone={hue} size={18} />
      </Tappable>
    </View>
  );
}

/** Goes below a screen, outside what scrolls, so that it never moves a control under a thumb. */
export function SyncNotice() {
  return useSyncNews() && <Strip />;
}
