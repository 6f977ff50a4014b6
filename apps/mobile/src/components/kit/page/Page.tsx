import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { type FrameProps, PageFrame } from "./PageFrame";

export interface PageProps extends FrameProps {
  children?: ReactNode;
  /** Turn off while a finger drags or signs. */
  scrollEnabled?: boolean;
}

/** Every screen's root: a header over a scrolling column whose children sit 12 apart. */
export function Page({ children, scrollEnabled, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      {(scroller) => (
        <ScrollView {...scroller} scrollEnabled={scrollEnabled}>
          {children}
        </ScrollView>
      )}
    </PageFrame>
  );
}
