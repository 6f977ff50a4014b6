export { RoleTabs as default } from "@/components/shell/RoleTabs";
