export { RequestList as default } from "@/components/corrections/RequestList";
