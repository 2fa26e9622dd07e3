import { DataCredit } from '@/components/data-credit';
import { windowEnding } from '@/core/chat';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

/** Names every provider that the profile has ever had, since old replies outlast a connection. */
export function ReplyCredit() {
  const providers = useRecords('connection').rows.map(({ provider }) => ({ source: provider }));
  const workouts = useRecords('workout', windowEnding(useToday())).rows;
  return <DataCredit perhaps rows={[...providers, ...workouts]} />;
}
