import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { Button } from '@/components/button';
import { Inset } from '@/components/card';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { SignedIn } from '@/core/account';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { createApi } from '@/services/api';
import { errorText } from '@/services/error-text';

export function DevSignIn() {
  const { sessions, serverUrl } = useServices();
  const today = useToday();
  const demo = useMutation({
    async mutationFn() {
      const { data } = await createApi({ serverUrl }).post<SignedIn>('/dev/demo', { today });
      await sessions.signIn(data);
    },
  });
  return (
    <Inset>
      <Text variant="kicker" tone="supporting">
        Development only
      </Text>
      <Row wrap>
        <Button compact label="Try the demo" busy={demo.isPending} onPress={demo.mutate} />
        <Button
          compact
          variant="soft"
          role="link"
          label="Open the inbox"
          onPress={() => Linking.openURL(`${serverUrl}/dev/inbox`)}
        />
      </Row>
      {demo.isError && <Notice kind="error" title={errorText(demo.error)} />}
    </Inset>
  );
}
