// Stand-ins for the parts of the device that a run touches. Import this before the app's modules.
import { vi } from "vitest";

import type { EncodedFile } from "@/lib/disk/types";

vi.mock("@/lib/haptics", () => ({ feelResult: vi.fn() }));
vi.mock("@/lib/speech", () => ({ say: vi.fn() }));
vi.mock("expo-router", () => ({ router: { navigate: vi.fn(), dismissTo: vi.fn() } }));
vi.mock("react-native", () => ({
  Platform: { OS: "web" },
  PixelRatio: { get: () => 1 },
  AppState: { addEventListener: () => ({ remove() {} }) },
}));
vi.mock("react-native-mmkv", () => ({
  createMMKV: () => {
    const records = new Map<string, string>();
    return {
      getString: (key: string) => records.get(key),
      set: (key: string, value: string) => records.set(key, value),
      remove: (key: string) => records.delete(key),
      getAllKeys: () => [...records.keys()],
    };
  },
}));
vi.mock("@/lib/disk", () => {
  const files = new Map<string, Uint8Array>();
  const write = async (path: string, bytes: Uint8Array) => {
    files.set(path, bytes);
    return { path, isFolder: false, sizeBytes: bytes.length, modifiedAt: Date.now() };
  };
  const read = async (path: string) => files.get(path);
  const writeAll = (all: EncodedFile[]) =>
    Promise.all(all.map(({ path, base64 }) => write(path, Buffer.from(base64, "base64"))));
  const readBase64 = async (path: string) => Buffer.from(files.get(path)!).toString("base64");
  return { disk: { write, writeAll, read, readBase64, async move() {}, async remove() {} } };
});
vi.stubGlobal("requestAnimationFrame", (draw: () => void) => setTimeout(draw));
