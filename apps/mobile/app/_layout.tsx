import type { ReactNode } from "react";

import { GuidePrefetch } from "@/components/guide/GuidePrefetch";
import { ConfirmHost } from "@/components/kit";
import { NoticeHost } from "@/components/notices/NoticeHost";
import { Appearance } from "@/components/shell/Appearance";
import { GuardedStack } from "@/components/shell/GuardedStack";
import { DataProvider } from "@/hooks/DataProvider";

export { CrashNotice as ErrorBoundary } from "@/components/shell/CrashNotice";

export default function AppLayout(): ReactNode {
  return (
    <DataProvider>
      <Appearance>
        <GuardedStack />
        <NoticeHost />
        <ConfirmHost />
        <GuidePrefetch />
      </Appearance>
    </DataProvider>
  );
}
