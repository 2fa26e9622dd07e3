import { Stack } from 'expo-router';

import { guardScreen } from '@/features/crash';

export default function AnyoneLayout() {
  return <Stack screenLayout={guardScreen} screenOptions={{ headerShown: false }} />;
}
