import { Stack } from "expo-router";

export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
