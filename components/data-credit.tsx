import { useTranslation } from 'react-i18next';

import { isProviderSource } from '@/core/records';
import type { Source } from '@/core/schemas';

import { Text } from './text';

interface Props {
  /** The records that the figures nearby were worked out from. */
  rows: readonly { source: Source; deviceName?: string | null }[];
  /** Which of them counted is not known, as with what the AI writes. */
  perhaps?: boolean;
}

/** Polar and Garmin must be named wherever their data shows, or anything derived from it. */
export function DataCredit({ rows, perhaps }: Props) {
  const { t } = useTranslation();
  const provided = rows.filter(({ source }) => isProviderSource(source));
  if (provided.length === 0) return null;

  const providers = [...new Set(provided.map(({ source }) => source))];
  const devices = [...new Set(provided.map(({ deviceName }) => deviceName ?? ''))];
  const sources = [
    ...providers.map((source) => t(`workouts.sources.${source}`)),
    ...devices.filter((name) => /garmin/i.test(name)),
  ]
    .sort()
    .join(', ');
  return (
    <Text variant="small" tone="supporting" maxFontSizeMultiplier={1.4}>
      {t(perhaps ? 'common.credit.perhaps' : 'common.credit.known', { sources })}
    </Text>
  );
}
