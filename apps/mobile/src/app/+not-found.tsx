export { FirstTab as default } from "@/components/shell/FirstTab";
