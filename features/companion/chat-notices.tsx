import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Inset } from '@/components/card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useIsOffline } from '@/hooks/use-session';

import { useComposerStyles } from './composer.styles';
import { canRetry, type Failure } from './failures';
import { useComposer, useDraft } from './use-composer';

interface Props {
  workoutTooOld: boolean;
  onRetry: () => void;
}

/** A single line, because it shares a small screen with the keyboard. */
function FailureNotice({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Inset hue="error" role="alert" aria-live="polite" style={useComposerStyles().failure}>
      <Column fill>
        <Text variant="label" tone="error">
          {t(`companion.failures.${failure === 'unreachable' ? 'interrupted' : failure}`)}
        </Text>
      </Column>
      {canRetry(failure) && (
        <Button compact hue="error" label={t('common.retry')} onPress={onRetry} />
      )}
    </Inset>
  );
}

/** The one thing that most stands between the person and an answer. */
export function ChatNotices({ workoutTooOld, onRetry }: Props) {
  const { t } = useTranslation();
  const composer = useComposer();
  const failure = useDraft((draft) => draft.failure);
  const hasText = useDraft((draft) => draft.text !== '');
  const offline = useIsOffline();

  if (offline) {
    const text = hasText ? t('companion.draftKept') : undefined;
    return <Notice kind="offline" title={t('common.offline')} text={text} />;
  }
  if (failure) return <FailureNotice failure={failure} onRetry={onRetry} />;
  return (
    workoutTooOld && (
      <Notice
        kind="caution"
        title={t('companion.link.tooOldTitle')}
        text={t('companion.link.tooOldText')}
        action={{
          label: t('companion.link.dismiss'),
          onPress: () => composer.edit({ workout: null }),
        }}
      />
    )
  );
}
