import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppEffects } from './AppEffects';
import { useLaunch } from './useLaunch';
import { surfaces } from '../../ui/surfaces';

/** iOS can swipe back from anywhere on the screen, which would take over a drag or a scrub. */
const DRAWING_OPTIONS = { gestureEnabled: false } as const;
const PLAYER_OPTIONS = { gestureEnabled: false, animation: 'fade_from_bottom' } as const;

export function RootLayout() {
  const isReady = useLaunch();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={surfaces.screen}>
      <StatusBar style="dark" />
      <AppEffects />
      <Stack screenOptions={{ headerShown: false, contentStyle: surfaces.screen }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="question/[id]" options={DRAWING_OPTIONS} />
        <Stack.Screen name="canvas/[id]" options={DRAWING_OPTIONS} />
        <Stack.Screen name="solution/[id]" options={PLAYER_OPTIONS} />
        <Stack.Screen name="replay/[id]" options={PLAYER_OPTIONS} />
        <Stack.Screen name="video/[id]" options={PLAYER_OPTIONS} />
      </Stack>
    </GestureHandlerRootView>
  );
}
