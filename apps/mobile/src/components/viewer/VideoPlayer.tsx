import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { Well } from "@/components/ui/Well";

import type { MediaProps } from "./types";

export function VideoPlayer({ uri, name, onFail }: MediaProps) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  useEffect(() => {
    if (status === "error") onFail();
  }, [status, onFail]);
  return (
    <Well className="flex-1">
      <VideoView
        player={player}
        aria-label={name}
        nativeControls
        contentFit="contain"
        style={{ ...StyleSheet.absoluteFill, width: "100%", height: "100%" }}
      />
    </Well>
  );
}
