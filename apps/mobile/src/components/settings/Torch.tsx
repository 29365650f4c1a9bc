import { CameraView } from "expo-camera";
import { useState } from "react";

export type TorchProps = { onFail: (cause: "missing" | "refused") => void };

// The camera needs a view with a size. It records nothing.
const UNSEEN = { position: "absolute", width: 1, height: 1, opacity: 0 } as const;

/** Shines for as long as it is mounted. */
export function Torch({ onFail }: TorchProps) {
  // iOS puts out a torch that was lit before the camera's session started.
  const [ready, setReady] = useState(false);
  return (
    <CameraView
      testID="torch"
      aria-hidden
      style={UNSEEN}
      facing="back"
      mute
      enableTorch={ready}
      onCameraReady={() => setReady(true)}
      onMountError={() => onFail("missing")}
    />
  );
}
