export { StoreToday as default } from "@/components/home/StoreToday";
