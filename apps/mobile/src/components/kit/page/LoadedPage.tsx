import type { ReactNode } from "react";

import { Loaded, type Readable } from "../Loaded";
import { Page } from "./Page";

interface Props<Data> {
  title: string;
  read: Readable<Data>;
  /** Draws a whole page of its own, such as a `FormPage` filled from the data. */
  children: (data: Data) => ReactNode;
}

/** For a page that cannot be built without its data. Until then it has a title and a way back. */
export function LoadedPage<Data>({ title, read, children }: Props<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return (
    <Page title={title} read={read}>
      <Loaded read={read}>{children}</Loaded>
    </Page>
  );
}
