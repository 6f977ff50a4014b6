export { StaffList as default } from "@/components/staff/StaffList";
