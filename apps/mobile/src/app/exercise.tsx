export { ExerciseScreen as default } from "@/components/learn/ExerciseScreen";
