export { ClockPage as default } from "@/components/clock/ClockPage";
