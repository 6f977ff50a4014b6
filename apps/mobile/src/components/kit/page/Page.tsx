import type { ReactNode, Ref } from "react";
import { ScrollView } from "react-native";

import { type FrameProps, PageFrame } from "./PageFrame";

export interface PageProps extends FrameProps {
  children?: ReactNode;
  /** The places of the children that stay at the top once scrolled to. */
  stickyHeaderIndices?: number[];
  scrollRef?: Ref<ScrollView>;
}

/** Every screen's root: a header over a scrolling column whose children sit 12 apart. */
export function Page({ children, stickyHeaderIndices, scrollRef, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      {(scroller) => (
        <ScrollView {...scroller} ref={scrollRef} stickyHeaderIndices={stickyHeaderIndices}>
          {children}
        </ScrollView>
      )}
    </PageFrame>
  );
}
