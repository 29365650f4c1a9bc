export { ReceivedScreen as default } from "@/components/files/ReceivedScreen";
