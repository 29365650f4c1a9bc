import { foldersAbove, nameOf, parentOf } from "./paths.ts";

export const isTestFile = (path: string) => /^test_.*\.rb$|_(test|spec)\.rb$/i.test(nameOf(path));

/** The nearest `test` or `spec` folder that holds the file. */
export const testFolderOf = (path: string) =>
  foldersAbove(path).find((folder) => /^(test|spec)s?$/i.test(nameOf(folder)));

/**
 * A script starts in its own folder. A test starts where its tool would be run: beside its `test` or
 * `spec` folder, since one top-level folder may hold many exercises.
 */
export function defaultWorkingFolder(path: string): string {
  const testFolder = isTestFile(path) ? testFolderOf(path) : undefined;
  return parentOf(testFolder ?? path);
}
