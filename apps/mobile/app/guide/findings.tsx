export { FindingsPage as default } from "@/components/guide/FindingsPage";
