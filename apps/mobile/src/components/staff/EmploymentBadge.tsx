import type { Employee } from "@staff-payroll/api/staff";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/kit";

const TONES = { invited: "amber", active: "green", ended: "neutral", archived: "neutral" } as const;

export function EmploymentBadge({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const status = employee.archived ? "archived" : employee.status;
  return <Badge label={t(`staff.status.${status}`)} tone={TONES[status]} />;
}
