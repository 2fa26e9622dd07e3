import { AppBoundary } from '@/features/crash';
import { RootLayout } from '@/features/shell';

export default function GuardedRootLayout() {
  return (
    <AppBoundary>
      <RootLayout />
    </AppBoundary>
  );
}
