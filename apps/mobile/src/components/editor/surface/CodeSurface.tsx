import { useSelector } from "@legendapp/state/react";
import { useLayoutEffect, type ReactNode } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";

import type { Scroller } from "@/state/editor/scroller";
import type { EditorSession } from "@/state/editor/session";
import type { Viewport } from "@/state/editor/viewport";

import { LINE_TINTS } from "./code-style";
import { FontRuler } from "./FontRuler";
import { Gutter } from "./Gutter";
import { adapter } from "./input-adapter";
import { LineRuler } from "./LineRuler";
import { TextLayers } from "./TextLayers";
import { useFrame, useViewport } from "./use-viewport";

const scrollProps = (scroller: Scroller) =>
  ({
    ref: scroller.attach,
    keyboardShouldPersistTaps: "always",
    // Android would scroll to the whole input when it gains focus.
    scrollsChildToFocus: false,
    scrollEventThrottle: 16,
    onScrollBeginDrag: scroller.dragged,
  }) satisfies ScrollViewProps & { ref: unknown };

/** What scrolls up and down: tinted lines, the gutter and, as children, the text. */
function Page({ viewport, children }: { viewport: Viewport; children: ReactNode }) {
  const frame = useFrame(viewport);
  const moves = useSelector(viewport.moves$);
  useLayoutEffect(() => viewport.flush(), [viewport, moves]);
  return (
    <View style={{ height: frame.height, flexDirection: "row" }}>
      {frame.tints.map(({ kind, top, height }, index) => (
        <View
          key={index}
          style={{
            position: "absolute",
            left: 0,
            right: 0,
            top,
            height,
            backgroundColor: LINE_TINTS[kind],
          }}
        />
      ))}
      <Gutter viewport={viewport} frame={frame} />
      {children}
    </View>
  );
}

type Props = { session: EditorSession; hintFloats?: boolean };

/** A transparent input over coloured rows. Both scroll in the same views, so they cannot drift. */
export function CodeSurface({ session, hintFloats = true }: Props) {
  const viewport = useViewport(session);
  useLayoutEffect(() => viewport.setHintFloats(hintFloats), [viewport, hintFloats]);
  return (
    <>
      <FontRuler />
      <LineRuler viewport={viewport} />
      <ScrollView
        testID="editor-scroll"
        indicatorStyle="white"
        style={adapter.scrollerStyle}
        {...scrollProps(viewport.down)}
        onLayout={({ nativeEvent }) => viewport.resized({ height: nativeEvent.layout.height })}
        onContentSizeChange={(width) => {
          viewport.down.contentResized();
          // Unlike the view's own width, this leaves out a browser's scroll bar.
          viewport.resized({ width });
        }}
        onScroll={({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset.y)}
      >
        <Page viewport={viewport}>
          <ScrollView
            testID="editor-scroll-x"
            horizontal
            bounces={false}
            showsHorizontalScrollIndicator={false}
            style={{ flex: 1 }}
            {...scrollProps(viewport.across)}
            onContentSizeChange={viewport.across.contentResized}
            onScroll={({ nativeEvent }) => viewport.across.scrolled(nativeEvent.contentOffset.x)}
          >
            <TextLayers viewport={viewport} />
          </ScrollView>
        </Page>
      </ScrollView>
    </>
  );
}
