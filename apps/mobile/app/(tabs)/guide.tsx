export { GuideIndex as default } from "@/components/guide/GuideIndex";
