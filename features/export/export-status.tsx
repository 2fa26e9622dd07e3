import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRow } from '@/components/fact-row';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { errorCodeOf } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';
import { numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import type { useExport } from './use-export';

const sizeText = (bytes: number) =>
  bytes < 1e6
    ? i18n.t('dataExport.kilobytes', { size: numberText(bytes / 1e3, 0) })
    : i18n.t('dataExport.megabytes', { size: numberText(bytes / 1e6) });

/** How the export is going, and what can be done about it. */
export function ExportStatus({ state, start, cancel, share }: ReturnType<typeof useExport>) {
  const { t } = useTranslation();
  const { hues } = useTheme();

  if (state.step === 'idle' || state.step === 'locked') return null;

  if (state.step === 'failed') {
    const tooManyRefused = errorCodeOf(state.error) === 'too_large';
    return (
      <Notice
        kind="error"
        title={t('dataExport.failed')}
        text={tooManyRefused ? t('dataExport.tooManyRefused') : errorText(state.error)}
        action={{ label: t('common.retry'), onPress: () => start({ ...state.job, cleared: [] }) }}
      />
    );
  }

  if (state.step === 'ready') {
    const { file, refused, shareFailed } = state;
    const isDownload = Platform.OS === 'web';
    return (
      <Card role="status">
        <FactRow
          icon="checkmark"
          hue="done"
          title={t('dataExport.ready')}
          note={t('dataExport.file', { name: file.name, size: sizeText(file.bytes.length) })}
        />
        {refused > 0 && (
          <Notice
            kind="caution"
            title={t('dataExport.refused', { count: refused })}
            text={t('dataExport.refusedText')}
          />
        )}
        {shareFailed && <Notice kind="error" title={t('dataExport.shareFailed')} />}
        <Button
          variant="soft"
          icon={isDownload ? 'download-outline' : 'share-outline'}
          label={t(isDownload ? 'dataExport.downloadAgain' : 'dataExport.shareAgain')}
          onPress={share}
        />
      </Card>
    );
  }

  return (
    <Card>
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={hues.action.ink} />
        <Column fill>
          <Text variant="strong" role="status">
            {t(`dataExport.${state.step}`)}
          </Text>
          {state.step === 'downloading' && (
            <Text variant="note" tone="supporting">
              {t('dataExport.soFar', { size: sizeText(state.bytes) })}
            </Text>
          )}
        </Column>
        <Button compact variant="soft" label={t('common.cancel')} onPress={cancel} />
      </Row>
    </Card>
  );
}
