import { useEventListener } from "expo";
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";

import type { MediaProps } from "./types";

const SKIP_SECONDS = 15;

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`;

export function AudioPlayer({ uri, name, onFail }: MediaProps) {
  const player = useAudioPlayer(uri, { updateInterval: 250 });
  const { playing, currentTime, ...status } = useAudioPlayerStatus(player);
  const duration = Number.isFinite(status.duration) ? status.duration : 0;
  // An error stands in one update only, which the next may replace before a render.
  useEventListener(player, "playbackStatusUpdate", ({ error }) => error && onFail());

  const skip = (by: number) => player.seekTo(Math.min(Math.max(currentTime + by, 0), duration));
  async function play() {
    // Until a mode is set, an iPhone's silent switch mutes the player.
    await setAudioModeAsync({ playsInSilentMode: true });
    if (duration > 0 && duration - currentTime < 0.1) await player.seekTo(0);
    player.play();
  }

  return (
    <EmptyState icon="audio" title={name}>
      <View className="mt-4 w-full max-w-[420px] gap-2">
        <ProgressBar label="Position" fraction={duration ? currentTime / duration : 0} />
        <View className="flex-row justify-between">
          <Text variant="meta">{clock(currentTime)}</Text>
          <Text variant="meta">{clock(duration)}</Text>
        </View>
      </View>
      <View className="flex-row gap-4">
        <IconButton
          label={`Back ${SKIP_SECONDS} seconds`}
          icon="reset"
          onPress={() => skip(-SKIP_SECONDS)}
        />
        <IconButton
          label={playing ? "Pause" : "Play"}
          icon={playing ? "pause" : "play"}
          filled
          variant="primary"
          onPress={() => (playing ? player.pause() : play().catch(() => onFail()))}
        />
        <IconButton
          label={`Forward ${SKIP_SECONDS} seconds`}
          icon="reload"
          onPress={() => skip(SKIP_SECONDS)}
        />
      </View>
    </EmptyState>
  );
}
