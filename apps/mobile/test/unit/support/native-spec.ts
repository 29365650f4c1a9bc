import { globSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

const require = createRequire(import.meta.url);
const {
  combineSchemasInFileList,
} = require("@react-native/codegen/lib/cli/combine/combine-js-to-schema");

export type Platform = "android" | "ios";

type Spec =
  | { type: "NativeModule"; excludedPlatforms?: string[]; spec: { methods: Method[] } }
  | { type: "Component"; components: Record<string, { excludedPlatforms?: string[] }> };
type Method = { name: string; optional: boolean };

const SOURCES = { android: "android/**/*.{kt,java}", ios: "{ios,apple}/**/*.{m,mm,swift}" };

/** Leaves out generated specs, which declare every method and implement none. */
const nativeSource = (root: string, platform: Platform) =>
  globSync(SOURCES[platform], { cwd: root, exclude: ["**/*Spec.*", "**/viewmanagers/**"] })
    .map((path) => readFileSync(join(root, path), "utf8"))
    .join("\n");

/** How each platform's source defines a method and a view, and what its base classes supply. */
const DEFINITIONS = {
  android: {
    inherited: ["getConstants"],
    method: (name: string) => new RegExp(`(fun|public [\\w<>, @]+) ${name}\\(`),
    component: (name: string) => new RegExp(`\\b${name}ManagerInterface\\b|"${name}"`),
  },
  ios: {
    inherited: ["addListener", "removeListeners"],
    method: (name: string) => new RegExp(`(_METHOD\\(\\s*|^- ?\\(.*\\) ?)${name}\\b`, "m"),
    component: (name: string) =>
      new RegExp(`\\b${name.replace(/IOS$/, "(IOS)?")}ComponentDescriptor\\b`),
  },
};

/** The methods and views that a library's spec promises on a platform and its source lacks. */
export function unimplemented(root: string, platform: Platform): string[] {
  const { codegenConfig } = require(join(root, "package.json"));
  if (!codegenConfig) return [];
  const schema = combineSchemasInFileList([join(root, codegenConfig.jsSrcsDir)], platform);
  const source = nativeSource(root, platform);
  const { method, component, inherited } = DEFINITIONS[platform];
  const applies = ({ excludedPlatforms = [] }: { excludedPlatforms?: string[] }) =>
    !excludedPlatforms.some((name) => name.toLowerCase() === platform);

  return Object.values<Spec>(schema.modules).flatMap((spec) => {
    if (spec.type === "Component") {
      return Object.keys(spec.components).filter(
        (name) => applies(spec.components[name]) && !component(name).test(source),
      );
    }
    const required = applies(spec) ? spec.spec.methods.filter(({ optional }) => !optional) : [];
    return required
      .map(({ name }) => name)
      .filter((name) => !inherited.includes(name) && !method(name).test(source));
  });
}
