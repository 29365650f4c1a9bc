export { ConsoleScreen as default } from "@/components/console/ConsoleScreen";
