import { extensionOf, nameOf, parentOf } from "./paths";

const EXTENSIONS = {
  ruby: "rb rbw rake gemspec ru thor jbuilder podspec",
  text: "txt md rdoc csv tsv json yml yaml toml ini lock log xml erb css js sh sql",
  html: "html htm xhtml",
  pdf: "pdf",
  chm: "chm",
  audio: "mp3 m4a m4b aac wav flac ogg oga opus weba mka aif aiff caf amr",
  video: "mp4 m4v mov webm mkv 3gp avi mpg mpeg ogv",
  zip: "zip",
  image: "png apng jpg jpeg jfif gif webp avif heic heif bmp ico tif tiff svg",
  doc: "doc docx rtf odt",
};

type NamedKind = keyof typeof EXTENSIONS;
const namedKinds = Object.keys(EXTENSIONS) as NamedKind[];

export const fileKinds = ["folder", ...namedKinds, "other"] as const;
export type FileKind = (typeof fileKinds)[number];

const KIND_BY_EXTENSION = new Map(
  namedKinds.flatMap((kind) => EXTENSIONS[kind].split(" ").map((extension) => [extension, kind])),
);

const RUBY_NAMES = /^(?:Gem|Rake|Guard|Cap|Thor|Vagrant|Pod|Brew|Fast|Danger)file$/i;
/** In this letter case only, since a typed `license` may well mean `license.rb`. */
const TEXT_NAMES = /^(?:README|LICEN[CS]E|CHANGELOG|Makefile|Dockerfile|Procfile)$/;

/** What a file's name says that it is. */
export function kindOf(name: string): FileKind {
  if (RUBY_NAMES.test(name)) return "ruby";
  if (TEXT_NAMES.test(name)) return "text";
  return KIND_BY_EXTENSION.get(extensionOf(name)) ?? "other";
}

/** Where Ruby projects keep their commands, which are scripts without an extension. */
export const isCommandFolder = (folder: string) => ["bin", "exe"].includes(nameOf(folder));

/** The kind of a text file whose name says nothing, such as `bin/shop`. */
export function kindOfText(path: string, text: string): FileKind {
  if (text.startsWith("#!")) return /^#!.*ruby/.test(text) ? "ruby" : "text";
  const isCommand = isCommandFolder(parentOf(path)) && !extensionOf(path);
  return isCommand ? "ruby" : "text";
}
