import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { counted } from "@/lib/format";
import { chapters, lessons } from "@/lib/lessons/course";
import { doneLessonIds$, lastLessonId$, lessonToDo } from "@/state/learn/progress";

import { SavedMaterials } from "./SavedMaterials";

export function LearnScreen() {
  const lastId = useSelector(lastLessonId$);
  const doneIds = useSelector(doneLessonIds$);
  const toDoId = useSelector(() => lessonToDo()?.id);
  const toDoLabel = toDoId === lastId ? "Last read" : "Next";
  return (
    <Screen inTabs>
      <Header title="Learn" subtitle={counted(lessons.length, "lesson")} />
      <ScrollView contentContainerClassName="w-full max-w-[680px] gap-6 self-center px-4 pt-2 pb-6">
        <SavedMaterials />
        {chapters.map((chapter) => (
          <Group key={chapter.title} label={chapter.title}>
            {chapter.lessons.map(({ id, title, summary }) => (
              <Row
                key={id}
                testID="lesson-row"
                title={title}
                subtitle={summary}
                mark={
                  <View className="flex-row items-center gap-2">
                    {id === toDoId && (
                      <Badge colour="blue">{lastId ? toDoLabel : "Start here"}</Badge>
                    )}
                    {doneIds.includes(id) && (
                      <View accessible role="img" aria-label="Done">
                        <Icon name="check" size={18} colour="green" />
                      </View>
                    )}
                    <Icon name="chevronRight" size={16} colour="muted" />
                  </View>
                }
                onPress={() => router.navigate({ pathname: "/lesson", params: { id } })}
              />
            ))}
          </Group>
        ))}
      </ScrollView>
    </Screen>
  );
}
