export { SavedPageScreen as default } from "@/components/browser/SavedPageScreen";
