import type { ReactNode } from "react";

import { StoreForm } from "@/components/store/StoreForm";

export default function CreateStoreRoute(): ReactNode {
  return <StoreForm />;
}
