import { Camera } from "expo-camera";
import * as Device from "expo-device";
import { Platform } from "react-native";

const APPLE_MODELS_WITH_TORCH = /^(iPhone|iPad Pro|iPad mini \((6th|A))/;

/** expo-camera has no call for this, and does nothing when asked to light a torch that is missing. */
async function hasTorch(): Promise<boolean> {
  if (Platform.OS === "android") {
    return Device.hasPlatformFeatureAsync("android.hardware.camera.flash");
  }
  return Device.isDevice && APPLE_MODELS_WITH_TORCH.test(Device.modelName ?? "");
}

/** Asks for the camera, unless there is no torch to light. */
export async function claimTorch(): Promise<"ready" | "missing" | "refused"> {
  if (!(await hasTorch())) return "missing";
  return (await Camera.requestCameraPermissionsAsync()).granted ? "ready" : "refused";
}
