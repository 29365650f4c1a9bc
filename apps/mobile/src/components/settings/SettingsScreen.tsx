import { ScrollView, View } from "react-native";

import { EditorSettings } from "@/components/editor/EditorSettings";
import { InstalledGems } from "@/components/gems/InstalledGems";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";

import { AppearanceSettings } from "./AppearanceSettings";
import { CounterRow } from "./CounterRow";
import { LightRow } from "./LightRow";
import { TabSettings } from "./TabSettings";
import { VoiceRow } from "./VoiceRow";
import { WatchSettings } from "./WatchSettings";

export function SettingsScreen() {
  return (
    <Screen inTabs>
      <Header title="Settings" subtitle="Kept on this device" />
      <View className="h-px bg-line" />
      <ScrollView>
        <View className="w-full max-w-[640px] gap-6 self-center px-4 pt-4 pb-8">
          <AppearanceSettings />
          <EditorSettings />
          <TabSettings />
          <Group label="Running">
            <VoiceRow />
          </Group>
          <InstalledGems />
          <Group label="Tools">
            <CounterRow />
            <LightRow />
          </Group>
          <WatchSettings />
        </View>
      </ScrollView>
    </Screen>
  );
}
