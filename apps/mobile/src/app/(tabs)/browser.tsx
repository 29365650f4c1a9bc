export { BrowserScreen as default } from "@/components/browser/BrowserScreen";
