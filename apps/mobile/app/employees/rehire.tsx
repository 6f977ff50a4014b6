import type { ReactNode } from "react";

import { EmployeeForm } from "@/components/staff/EmployeeForm";
import { LoadedEmployee } from "@/components/staff/LoadedEmployee";

export default function RehireRoute(): ReactNode {
  return <LoadedEmployee>{(leaver) => <EmployeeForm from={leaver} />}</LoadedEmployee>;
}
