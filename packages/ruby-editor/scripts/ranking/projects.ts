import { globSync, readFileSync } from "node:fs";
import { join, relative } from "node:path";

import { sample } from "../sample.ts";

/** The texts of one author's scripts, by path. */
export type Scripts = ReadonlyMap<string, string>;

/** No one author may outweigh the rest. */
const FILES_PER_PROJECT = 150;
const LONGEST_FILE = 15_000;
const LEAST_PROJECTS = 8;

export function readScripts(folder: string): Scripts {
  const paths = globSync("**/*.rb", { cwd: folder, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
  return new Map(
    paths.map((path) => [
      relative(folder, path),
      readFileSync(path, "utf8").replace(/\r\n?/g, "\n"),
    ]),
  );
}

export const isTestScript = (path: string) => /_(spec|test)\.rb$/.test(path);

/** A sample of each folder's scripts to fit to. Tests are left out, since courses hand out the same ones. */
export function readProjects(folders: readonly string[]): Scripts[] {
  if (folders.length < LEAST_PROJECTS) {
    throw new Error(`Name at least ${LEAST_PROJECTS} folders, each with one project's Ruby files.`);
  }
  return folders.map((folder) => {
    const scripts = [...readScripts(folder)].filter(
      ([path, text]) => !isTestScript(path) && text.length < LONGEST_FILE,
    );
    const distinct = new Map(scripts.map((script) => [script[1], script]));
    return new Map(sample([...distinct.values()], FILES_PER_PROJECT, 1));
  });
}
