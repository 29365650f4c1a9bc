import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as MailComposer from "expo-mail-composer";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { useLocalSearchParams } from "expo-router";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import Pdf from "react-native-pdf";

import { QrCode } from "@/components/share/QrCode";
import { QrPanel } from "@/components/share/QrPanel";
import { QrScreen } from "@/components/share/QrScreen";
import { ShareSheet } from "@/components/share/ShareSheet";
import { Preview } from "@/components/viewer/Preview";
import { closeSession, openSession } from "@/state/editor/open-files";
import { createFile } from "@/state/files/file-actions";
import { allFiles } from "@/state/files/file-index";
import { notice$ } from "@/state/messages/notices";
import { shareAsFile, shareAsText, shareByMail } from "@/state/share/sharing";

import { bytesOf, emptyFiles } from "./support/files";

jest.mock("@/components/ui/Well", () => ({ Well: require("react-native").View }));

jest.mock("@/components/ui/Screen", () => ({ Screen: require("react-native").View }));
jest.mock("expo-router", () => ({ useLocalSearchParams: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const script = { name: "Loops: [1] 50%.rb", text: "puts 'é'\n" };
const shared = () => new File(jest.mocked(shareAsync).mock.calls[0][0]);
const permission = (granted: boolean) =>
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);

beforeEach(async () => {
  jest.clearAllMocks();
  await emptyFiles();
  notice$.set(null);
});
afterEach(() => jest.restoreAllMocks());

test("text on screen is shared as a file with a fitting name, and Files stays as it was", async () => {
  await shareAsFile(script);
  expect(shared().name).toBe("Loops- [1] 50%.rb");
  expect(await shared().text()).toBe(script.text);
  expect(allFiles()).toEqual([]);
  expect(notice$.peek()).toBeNull();
});

test("a saved file goes out byte for byte, and as a message without its BOM", async () => {
  const bytes = bytesOf("\uFEFFp 1\r\n");
  const entry = await createFile("", "a #1.rb", bytes);
  const message = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await shareAsFile(entry);
  await shareAsText(entry);
  expect([...(await shared().bytes())]).toEqual([...bytes]);
  expect(message).toHaveBeenCalledWith({ message: "p 1\n" });
});

test("each way of sharing sends a draft, as Save would write it", async () => {
  const entry = await createFile("", "a.rb", bytesOf("\uFEFFp 1\r\n"));
  (await openSession(entry)).replaceText("p 2\n");
  closeSession(entry.id);
  const message = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);
  await render(<ShareSheet subject={entry} onClose={() => {}} />);
  for (const name of [/^Share file/, /^Share as text/, /^E-mail/]) {
    await fireEvent.press(screen.getByRole("button", { name }));
  }
  await waitFor(() => expect(MailComposer.composeAsync).toHaveBeenCalled());
  const [{ body, attachments }] = jest.mocked(MailComposer.composeAsync).mock.lastCall!;
  for (const file of [shared(), new File(attachments![0])]) {
    expect([...(await file.bytes())]).toEqual([...bytesOf("\uFEFFp 2\r\n")]);
  }
  expect([body, message.mock.lastCall?.[0].message]).toEqual(["p 2\n", "p 2\n"]);
});

test.each([
  ["a.rb", "Scan it with a camera to get the text.", `\uFEFF${"p 1\r\n".repeat(500)}`],
  ["b.rb", "Too long for a QR code — share as file", `${"p 1\n".repeat(500)}!`],
  ["c.png", "A QR code holds only text", "x".repeat(3000)],
])("the QR screen of %s says %j", async (name, words, contents) => {
  const { id } = await createFile("", name, bytesOf(contents));
  jest.mocked(useLocalSearchParams).mockReturnValue({ id });
  await render(<QrScreen />);
  expect(await screen.findByText(words)).toBeTruthy();
});

test("full storage shares nothing and says so", async () => {
  jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("ENOSPC"));
  await shareAsFile(script);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(notice$.peek()).toMatchObject({ text: "Could not share", tone: "error" });
});

test("an e-mail has the script as its body and attached, or says that mail is not set up", async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValueOnce(false).mockResolvedValue(true);
  await shareByMail(script);
  expect(notice$.peek()?.text).toMatch(/^No mail account/);
  await shareByMail(script);
  const [[mail], ...others] = jest.mocked(MailComposer.composeAsync).mock.calls;
  expect(others).toEqual([]);
  expect(mail.body).toBe(script.text);
  expect(await new File(mail.attachments![0]).text()).toBe(script.text);
});

test("saving a QR code asks only to write, and a refusal shows a message", async () => {
  await render(<QrPanel {...script} />);
  const save = await screen.findByRole("button", { name: "Save image" });
  permission(false);
  await fireEvent.press(save);
  await waitFor(() => expect(notice$.peek()?.text).toMatch(/^Saving to Photos is not allowed/));
  expect(Asset.create).not.toHaveBeenCalled();

  permission(true);
  await fireEvent.press(save);
  await waitFor(() => expect(notice$.peek()?.text).toBe("Saved to Photos"));
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  const image = await new File(jest.mocked(Asset.create).mock.calls[0][0]).bytes();
  expect(String.fromCharCode(...image.subarray(1, 4))).toBe("PNG");
});

test("the longest code draws", async () => {
  await render(<QrCode text={"😀".repeat(500)} name="a.rb" room={358} />);
  expect(screen.getByRole("img", { name: "QR code of a.rb" })).not.toBeEmptyElement();
});

test("a PDF with % in its name survives each unescaping, and a locked one says so", async () => {
  await render(<Preview entry={await createFile("", "100%25 é.pdf", bytesOf("%PDF-"))} />);
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  const { source, onError } = (Pdf as unknown as jest.Mock).mock.calls[0][0];
  const once = decodeURIComponent(source.uri);
  expect(Platform.OS === "ios" ? decodeURIComponent(once) : once).toMatch(
    /\/files\/100%25 é\.pdf$/,
  );
  await waitFor(() => onError(new Error("Password required or incorrect password.")));
  expect(await screen.findByText("This PDF needs a password.")).toBeTruthy();
});
