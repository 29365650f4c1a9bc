import { useEffect, useEffectEvent } from "react";

import type { TorchProps } from "./Torch";

/** expo-camera's web side cannot report a missing torch, and loads a script from another host. */
export function Torch({ onFail }: TorchProps) {
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: "environment" } });
    opening
      .then((stream) => {
        const [track] = stream.getVideoTracks();
        if (!(track.getCapabilities() as { torch?: unknown }).torch) return fail("missing");
        return track.applyConstraints({ advanced: [{ torch: true } as MediaTrackConstraintSet] });
      })
      .catch((error: Error) => fail(error.name === "NotAllowedError" ? "refused" : "missing"));
    const close = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());
    return () => void opening.then(close, () => {});
  }, []);
  return null;
}
