import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Platform } from "react-native";

import { LightRow } from "@/components/settings/LightRow";

const mockPhone = { inView: true, hasTorch: true, allowed: true };

jest.mock("@/components/ui/use-in-view", () => ({ useInView: () => mockPhone.inView }));
jest.mock("expo-device", () => ({
  __esModule: true,
  isDevice: true,
  get modelName() {
    return mockPhone.hasTorch ? "iPhone 15" : "iPad Air 11-inch (M2)";
  },
  hasPlatformFeatureAsync: async (feature: string) =>
    feature === "android.hardware.camera.flash" && mockPhone.hasTorch,
}));
jest.mock("expo-camera", () => ({
  CameraView: require("react-native").View,
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: mockPhone.allowed })) },
}));

const torch = () => screen.queryByTestId("torch", { includeHiddenElements: true });

async function switchOn(phone: Partial<typeof mockPhone> = {}) {
  jest.clearAllMocks();
  Object.assign(mockPhone, { inView: true, hasTorch: true, allowed: true }, phone);
  await render(<LightRow />);
  await fireEvent.press(screen.getByRole("switch", { name: "Light" }));
}

test("the torch is lit once the camera runs, and goes out with the switch", async () => {
  await switchOn();
  expect(torch()).toHaveProp("enableTorch", false);
  await fireEvent(torch()!, "cameraReady");
  expect(torch()).toHaveProp("enableTorch", true);
  await fireEvent.press(screen.getByRole("switch", { checked: true }));
  expect(torch()).toBeNull();
});

test("it goes out when the user leaves, and stays out on return", async () => {
  await switchOn();
  expect(torch()).not.toBeNull();
  for (const inView of [false, true]) {
    mockPhone.inView = inView;
    await screen.rerender(<LightRow />);
    expect(torch()).toBeNull();
  }
});

test(`without a torch, ${Platform.OS} is not asked for the camera`, async () => {
  await switchOn({ hasTorch: false });
  expect(screen.getByText("Light unavailable")).toBeTruthy();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a refused permission says what to do", async () => {
  await switchOn({ allowed: false });
  expect(screen.getByText(/^Light unavailable\. Allow the camera/)).toBeTruthy();
  expect(torch()).toBeNull();
});

test("a camera that cannot start turns the switch off again", async () => {
  await switchOn();
  await fireEvent(torch()!, "mountError");
  expect(screen.getByText("Light unavailable")).toBeTruthy();
  expect(screen.getByRole("switch", { checked: false })).toBeTruthy();
});
