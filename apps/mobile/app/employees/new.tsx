import type { ReactNode } from "react";

import { EmployeeForm } from "@/components/staff/EmployeeForm";

export default function AddEmployeeRoute(): ReactNode {
  return <EmployeeForm />;
}
