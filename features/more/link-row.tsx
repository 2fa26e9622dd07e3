import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import type { HueName, IconName } from '@/constants/theme';

const LINKS = {
  metrics: { icon: 'options', hue: 'teal' },
  habits: { icon: 'checkmark-done', hue: 'done' },
  experiments: { icon: 'flask', hue: 'plum' },
  events: { icon: 'calendar', hue: 'energy' },
  workouts: { icon: 'barbell', hue: 'mood' },
  connections: { icon: 'link', hue: 'water' },
  settings: { icon: 'settings', hue: 'slate' },
  privacy: { icon: 'shield-checkmark', hue: 'sleep' },
  export: { icon: 'share-outline', hue: 'water' },
  import: { icon: 'download-outline', hue: 'teal' },
  passkeys: { icon: 'finger-print', hue: 'action' },
} satisfies Record<string, { icon: IconName; hue: HueName }>;

/** A menu's row that opens a screen. */
export function LinkRow({ to }: { to: keyof typeof LINKS }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...LINKS[to]}
      title={t(`more.links.${to}.title`)}
      note={t(`more.links.${to}.note`)}
      onPress={() => router.push(`/${to}`)}
    />
  );
}
