import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useLocalSearchParams } from "expo-router";
import * as Sharing from "expo-sharing";

import { ReceivedScreen } from "@/components/files/ReceivedScreen";
import { Preview } from "@/components/viewer/Preview";
import { createFile } from "@/state/files/file-actions";
import { allFiles } from "@/state/files/file-index";

import { bytesOf, emptyFiles } from "./support/files";

jest.mock("expo-router", () => ({ useLocalSearchParams: jest.fn() }));
jest.mock("@/components/ui/Screen", () => ({ Screen: require("react-native").View }));

beforeEach(emptyFiles);

test("each share is imported once, and one that brought nothing says what to do", async () => {
  async function receive(share: string, ...values: string[]) {
    const payloads = values.map((value) => ({ shareType: "text", value }));
    jest.mocked(Sharing.getSharedPayloads).mockReturnValue(payloads as never);
    jest.mocked(Sharing.getResolvedSharedPayloadsAsync).mockResolvedValue(payloads as never);
    jest.mocked(useLocalSearchParams).mockReturnValue({ share });
    await screen.rerender(<ReceivedScreen />);
    await act(() => new Promise((settled) => setTimeout(settled)));
  }
  jest.mocked(useLocalSearchParams).mockReturnValue({ share: "0" });
  await render(<ReceivedScreen />);
  expect(await screen.findByText("Nothing was imported")).toBeTruthy();
  await receive("1", "puts 1");
  await receive("1", "puts 1");
  await receive("2", "puts 2");
  expect(allFiles().map(({ name }) => name)).toEqual(["Shared.rb", "Shared 2.rb"]);
  expect(screen.getByText("saved in Files")).toBeTruthy();
});

test("a recording that has ended plays again from its start", async () => {
  const player = {
    play: jest.fn(),
    seekTo: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  jest.mocked(useAudioPlayer).mockReturnValue(player as never);
  jest.mocked(useAudioPlayerStatus).mockReturnValue({ currentTime: 75, duration: 75 } as never);
  await render(<Preview entry={await createFile("", "talk #1.mp3", bytesOf("ID3"))} />);
  await fireEvent.press(await screen.findByRole("button", { name: "Play" }));
  expect(jest.mocked(useAudioPlayer).mock.lastCall?.[0]).toMatch(/\/talk%20%231\.mp3$/);
  expect(screen.getAllByText("1:15")).toHaveLength(2);
  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(1);
});
