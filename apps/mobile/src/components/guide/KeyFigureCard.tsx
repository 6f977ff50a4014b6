import type { GuideHeadline } from "@staff-payroll/api/guide";
import type { ReactNode } from "react";

import { HeadlineCard } from "@/components/kit";

export function KeyFigureCard({
  headline,
  onPress,
}: {
  headline: GuideHeadline;
  onPress?: () => void;
}): ReactNode {
  const { label, figure, facts } = headline;
  const figures = facts.map((fact) => ({ label: fact.caption, value: fact.figure }));
  return <HeadlineCard label={label} value={figure} figures={figures} onPress={onPress} />;
}
