import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function AlbumLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
