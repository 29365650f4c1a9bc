import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { useLandscape } from "@/components/ui/use-landscape";
import { shownRun } from "@/state/run/console";
import type { RunSession } from "@/state/run/run-session";
import type { RunView } from "@/state/run/run-view";
import { settings$ } from "@/state/settings/settings";

import { Console } from "./Console";
import { BESIDE_SHARE, HEADER_HEIGHT, reportOutputSize, type Size } from "./console-layout";
import { useConsoleHost } from "./use-console-host";

/** Below this height there is no room both to type and to read the console. */
const CRAMPED_HEIGHT = 720;
const TINY_HEIGHT = 400;
const STRIP_HEIGHT = 260;

/** The run that this owner's console shows, if it is open. */
export const useShownRun = (owner: string): RunView | null =>
  useSelector(() => shownRun(owner)?.view$.get() ?? null);

type Props = {
  owner: string;
  children: ReactNode;
  /** The file that the content shows. */
  fileId?: string;
  /** Given while the user types in the content. Where height is scarce, the console folds. */
  stopTyping?: () => void;
  /** Given while the code has curly quotes or other paste damage that can be mended. */
  onRepair?: () => void;
  /** Whether a console that the user left shows again on coming back. By default, an active one does. */
  reopens?: (run: RunSession) => boolean;
};

/** Puts the console of the owner's run under a screen's content, or beside it in landscape. */
export function WithConsole({ owner, children, fileId, stopTyping, onRepair, reopens }: Props) {
  const session = useConsoleHost(owner, reopens);
  const landscape = useLandscape();
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const cramped = !landscape && height < CRAMPED_HEIGHT;
  const tiny = cramped && height < TINY_HEIGHT;
  const strip = landscape && height < STRIP_HEIGHT;

  // A script may ask for the console's size before the console has been laid out.
  const fontSize = useSelector(settings$.fontSize);
  const opensNext = useIsFocused() && !session;
  useEffect(() => {
    if (!opensNext) return;
    const size = landscape
      ? { width: width * BESIDE_SHARE, height }
      : { width, height: height / 2 };
    reportOutputSize({ ...size, height: size.height - HEADER_HEIGHT }, fontSize);
  }, [opensNext, landscape, width, height, fontSize]);

  return (
    <View
      className={landscape ? "flex-1 flex-row" : "flex-1"}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <View className="min-h-14 min-w-0 flex-1 overflow-hidden">{children}</View>
      {session && (
        <Console
          session={session}
          owner={owner}
          placement={landscape ? "beside" : "below"}
          isOfOtherFile={fileId !== session.firstRequest.sourceFileId}
          room={{ cramped, tiny, strip, stopTyping }}
          onRepair={onRepair}
        />
      )}
    </View>
  );
}
