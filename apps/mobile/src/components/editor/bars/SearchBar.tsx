import { nearestMatch } from "@workbench/ruby-editor";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { closeSearch, goToNextMatch, goToPreviousMatch, search } from "@/state/editor/search";
import { useEditor, type EditorSession } from "@/state/editor/session";

import { keepFocus } from "./keep-focus";

/** A search that came back with its file waits for a tap: `restored` keeps the keyboard down. */
export function SearchBar({ session, restored }: { session: EditorSession; restored: boolean }) {
  const query = useEditor(session, (view) => view.query ?? "");
  const count = useEditor(session, (view) => view.matches.length);
  const current = useEditor(
    session,
    (view) => nearestMatch(view.matches, view.state.selection) + 1,
  );
  const none = count === 0;
  return (
    <View className="h-11 min-w-0 flex-1 flex-row items-center pl-1">
      <Icon name="search" size={16} colour="muted" />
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
          variant="quiet"
          disabled={none}
          onPress={() => goToPreviousMatch(session)}
        />
        <IconButton
          label="Next match"
          icon="chevronDown"
          variant="quiet"
          disabled={none}
          onPress={() => goToNextMatch(session)}
        />
        <IconButton
          label="Close search"
          icon="close"
          variant="quiet"
          onPress={() => closeSearch(session)}
        />
      </View>
    </View>
  );
}
