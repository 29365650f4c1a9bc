import { DEFAULT_BACKGROUND, DEFAULT_TEXT } from "@/lib/appearance/palette";

export const backgroundSwatches = {
  Charcoal: DEFAULT_BACKGROUND,
  Black: "#000000",
  Navy: "#0F1C33",
  Forest: "#0F241B",
  Plum: "#231533",
  Ruby: "#361018",
  White: "#FFFFFF",
  Mist: "#E9ECF1",
  Sky: "#DCEBFB",
  Sage: "#DFEFE2",
  Paper: "#F5EEDF",
  Blush: "#FBE4E8",
};

/** Each is darkened on a light background. */
export const textSwatches = {
  Snow: DEFAULT_TEXT,
  Ice: "#B8DBFF",
  Mint: "#A8F0C8",
  Amber: "#FFD98A",
  Rose: "#FFC2CE",
  Lilac: "#DCC8FF",
};
