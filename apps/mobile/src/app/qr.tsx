export { QrScreen as default } from "@/components/share/QrScreen";
