import { ScrollView } from "react-native";

import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

import { useSavedPagesPlace } from "./use-saved-pages-place";

const SITE_GROUPS = [
  {
    label: "Tutorials",
    icon: "learn",
    sites: [
      ["Ruby in Twenty Minutes", "https://www.ruby-lang.org/en/documentation/quickstart/"],
      ["Learn to Program", "https://pine.fm/LearnToProgram/"],
      ["Exercism's Ruby exercises", "https://exercism.org/tracks/ruby"],
    ],
  },
  {
    label: "Reference",
    icon: "search",
    sites: [
      ["Ruby documentation", "https://docs.ruby-lang.org/en/4.0/"],
      ["Ruby API search", "https://rubyapi.org/"],
      ["Ruby Style Guide", "https://rubystyle.guide/"],
    ],
  },
] as const;

export function StartPage({ onOpen }: { onOpen: (uri: string) => void }) {
  const place = useSavedPagesPlace();
  return (
    <ScrollView
      contentContainerClassName="w-full max-w-[680px] gap-5 self-center p-4"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <Text variant="note">
        Select code on a page and tap Run as Ruby to try it. Save a page to read it offline{place}.
      </Text>
      {SITE_GROUPS.map(({ label, icon, sites }) => (
        <Group key={label} label={label}>
          {sites.map(([title, uri]) => (
            <Row
              key={uri}
              icon={icon}
              title={title}
              meta={uri.split("/")[2]}
              mark={<Icon name="chevronRight" size={16} colour="muted" />}
              onPress={() => onOpen(uri)}
            />
          ))}
        </Group>
      ))}
    </ScrollView>
  );
}
