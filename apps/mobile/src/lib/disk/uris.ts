import type { Directory } from "expo-file-system";

/** expo-file-system leaves `[`, `]` and `|` unescaped, and Android's URI parser rejects them. */
export const uriIn = (folder: Directory, path: string) =>
  `${folder.uri.replace(/\/$/, "")}/${path.split("/").map(encodeURIComponent).join("/")}`;
