import { useSelector } from "@legendapp/state/react";
import { useLayoutEffect, useState } from "react";
import { Dimensions } from "react-native";

import type { Frame } from "@/state/editor/frame";
import type { EditorSession } from "@/state/editor/session";
import { Viewport } from "@/state/editor/viewport";

/** Key the caller by the session. */
export function useViewport(session: EditorSession): Viewport {
  const [viewport] = useState(() => new Viewport(session, Dimensions.get("window")));
  useLayoutEffect(() => viewport.start(), [viewport]);
  return viewport;
}

export const useFrame = (viewport: Viewport): Frame => useSelector(() => viewport.frame$.get());
