import type { ReactNode } from "react";

import { StoreToday } from "@/components/home/StoreToday";

export default function HomeRoute(): ReactNode {
  return <StoreToday />;
}
