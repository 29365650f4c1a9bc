import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PortalHost } from "@rn-primitives/portal";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RunBar } from "@/components/console/RunBar";
import { EditorSheets } from "@/components/editor/sheets/EditorSheets";
import { FileSheets } from "@/components/files/FileSheets";
import { SandboxHost } from "@/components/sandbox/SandboxHost";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QuestionDialog } from "@/components/ui/QuestionDialog";
import { Screen, ScreenBanner } from "@/components/ui/Screen";
import { Toast } from "@/components/ui/Toast";
import { MONO_FONT } from "@/constants/fonts";
import { loadIndex } from "@/state/files/file-index";

import { ScreenStack } from "./ScreenStack";
import { UserTheme } from "./UserTheme";
import { WatchHost } from "./WatchHost";

void SplashScreen.preventAutoHideAsync();

/** The providers and overlays around all screens. The splash stays until fonts and files are read. */
export function AppShell() {
  const [fontLoaded, fontError] = useFonts({ [MONO_FONT]: GeistMono_400Regular });
  const [files, setFiles] = useState<"loading" | "loaded" | "failed">("loading");
  useEffect(() => {
    if (files !== "loading") return;
    loadIndex().then(
      () => setFiles("loaded"),
      () => setFiles("failed"),
    );
  }, [files]);

  const ready = files !== "loading" && (fontLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {/* In a browser the router's own provider reports no insets. */}
      <SafeAreaProvider>
        <UserTheme>
          <KeyboardProvider>
            <BottomSheetModalProvider>
              {files === "loaded" ? (
                <ScreenBanner value={<RunBar />}>
                  <ScreenStack />
                </ScreenBanner>
              ) : (
                <Screen>
                  <EmptyState
                    icon="warning"
                    title="Could not read your files"
                    message="Free some storage on this device, then try again."
                  >
                    <Button label="Retry" variant="primary" onPress={() => setFiles("loading")} />
                  </EmptyState>
                </Screen>
              )}
              <FileSheets />
              <EditorSheets />
            </BottomSheetModalProvider>
            <SandboxHost />
            {files === "loaded" && <WatchHost />}
            <QuestionDialog />
            <PortalHost />
            <Toast />
          </KeyboardProvider>
        </UserTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
