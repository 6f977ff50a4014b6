import type { ReactNode } from "react";

import { EmployeeForm } from "@/components/staff/EmployeeForm";
import { LoadedEmployee } from "@/components/staff/LoadedEmployee";

export default function EditEmployeeRoute(): ReactNode {
  return <LoadedEmployee>{(employee) => <EmployeeForm from={employee} edits />}</LoadedEmployee>;
}
