import type { ReactNode } from "react";

import { EmployeePage } from "@/components/staff/EmployeePage";
import { LoadedEmployee } from "@/components/staff/LoadedEmployee";

export default function EmployeeRoute(): ReactNode {
  return (
    <LoadedEmployee>
      {(employee, read) => <EmployeePage employee={employee} read={read} />}
    </LoadedEmployee>
  );
}
