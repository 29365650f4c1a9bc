import { newId } from "@/lib/ids";

/** A share from another app opens `scheme://expo-sharing`. The id tells one share from the next. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  /^[^/]*:\/\/expo-sharing\b/.test(path) ? `/received?share=${newId()}` : path;
