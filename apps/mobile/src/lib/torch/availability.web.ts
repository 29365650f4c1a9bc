/** Only phones' browsers know the constraint. `Torch` asks for the camera when it opens it. */
export async function claimTorch(): Promise<"ready" | "missing" | "refused"> {
  const constraints = navigator.mediaDevices?.getSupportedConstraints() ?? {};
  return "torch" in constraints ? "ready" : "missing";
}
