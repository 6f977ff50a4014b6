import type { ReactNode, Ref } from "react";
import { ScrollView } from "react-native";

import { type FrameProps, PageFrame } from "./PageFrame";

export interface PageProps extends FrameProps {
  children?: ReactNode;
  /** Turn off while a finger drags or signs. */
  scrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Every screen's root: a header over a scrolling column whose children sit 12 apart. */
export function Page({ children, scrollEnabled, scrollRef, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      {(scroller) => (
        <ScrollView {...scroller} ref={scrollRef} scrollEnabled={scrollEnabled}>
          {children}
        </ScrollView>
      )}
    </PageFrame>
  );
}
