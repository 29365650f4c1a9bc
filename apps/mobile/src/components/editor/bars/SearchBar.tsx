import { nearestMatch } from "@workbench/ruby-editor";
import { useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { classes } from "@/components/ui/class-names";
import { Field } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import type { BarLayout } from "@/lib/editor/bar-layout";
import {
  closeSearch,
  goToNextMatch,
  goToPreviousMatch,
  replaceEvery,
  replaceNext,
  search,
} from "@/state/editor/search";
import { useEditor, type EditorSession } from "@/state/editor/session";

import { keepFocus } from "./keep-focus";

type Props = {
  session: EditorSession;
  /** A search that came back with its file keeps the keyboard down until it is tapped. */
  restored: boolean;
  layout: BarLayout;
};

function FindControls({ session, restored }: Props) {
  const query = useEditor(session, (view) => view.query ?? "");
  const count = useEditor(session, (view) => view.matches.length);
  const current = useEditor(
    session,
    (view) => nearestMatch(view.matches, view.state.selection) + 1,
  );
  const none = count === 0;
  return (
    <>
      <Field
        bare
        labelHidden
        label="Search text"
        testID="search-input"
        placeholder="Search"
        className="flex-1"
        autoFocus={!restored}
        selectTextOnFocus
        returnKeyType="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={query}
        onChangeText={(text) => search(session, text)}
        onSubmitEditing={() => goToNextMatch(session)}
      />
      <Text variant="meta" aria-live="polite" className={none && query ? "text-red" : undefined}>
        {`${current} of ${count}`}
      </Text>
      <View {...keepFocus} className="flex-row pl-1">
        <IconButton
          label="Previous match"
          icon="chevronUp"
          repeatable
          variant="quiet"
          disabled={none}
          onPress={() => goToPreviousMatch(session)}
        />
        <IconButton
          label="Next match"
          icon="chevronDown"
          repeatable
          variant="quiet"
          disabled={none}
          onPress={() => goToNextMatch(session)}
        />
      </View>
    </>
  );
}

const REPLACE_ACTIONS = [
  { label: "Replace", icon: "replace", replace: replaceNext },
  { label: "Replace all", icon: "replaceAll", replace: replaceEvery },
] as const;

function ReplaceControls({ session, layout }: Props) {
  const [replacement, setReplacement] = useState("");
  const none = useEditor(session, (view) => view.matches.length === 0);
  return (
    <>
      <Field
        bare
        labelHidden
        label="Replacement"
        testID="replace-input"
        placeholder="Replace with"
        className="flex-1"
        value={replacement}
        onChangeText={setReplacement}
      />
      <View {...keepFocus} className="flex-row">
        {REPLACE_ACTIONS.map(({ label, icon, replace }) => {
          const action = { label, disabled: none, onPress: () => replace(session, replacement) };
          return layout.replaceLabels ? (
            <Chip key={label} {...action} className={classes("pl-1", none && "opacity-40")} />
          ) : (
            <IconButton key={label} {...action} icon={icon} variant="quiet" />
          );
        })}
      </View>
    </>
  );
}

/** Search over Replace, or side by side in a wide row. */
export function SearchBar(props: Props) {
  const oneRow = props.layout.search === "inside";
  const row = "h-11 min-w-0 flex-row items-center";
  const close = (
    <View {...keepFocus}>
      <IconButton
        label="Close search"
        icon="close"
        variant="quiet"
        onPress={() => closeSearch(props.session)}
      />
    </View>
  );
  // Without labels the second row has the more room.
  const closeIsFirst = props.layout.replaceLabels;
  return (
    <View className={classes("min-w-0 flex-1", oneRow && "flex-row")}>
      <View className={classes(row, oneRow && "flex-1")}>
        <FindControls {...props} />
        {closeIsFirst && close}
      </View>
      <View className={classes(row, oneRow && "flex-1")}>
        <ReplaceControls {...props} />
        {!closeIsFirst && close}
      </View>
    </View>
  );
}
