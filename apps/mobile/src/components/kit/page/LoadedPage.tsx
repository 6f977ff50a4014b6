import { Fragment, type ReactNode, useState } from "react";

import { Loaded, type Readable } from "../Loaded";
import { Page } from "./Page";

interface Props<Data> {
  title: string;
  read: Readable<Data>;
  /** Draws a whole page of its own, such as a `FormPage` filled from the data. */
  children: (data: Data) => ReactNode;
}

/** Turns true, once, if the cached data that the page opened with proves to be out of date. */
function useWasOutdated({ data, isFetching }: Readable): boolean {
  const [cached] = useState(data);
  const [wasOutdated, setWasOutdated] = useState<boolean>();
  if (wasOutdated === undefined && !isFetching)
    setWasOutdated(cached !== undefined && cached !== data);
  return wasOutdated ?? false;
}

/** For a page that cannot be built without its data. Until then it has a title and a way back. */
export function LoadedPage<Data>({ title, read, children }: Props<Data>): ReactNode {
  // A form reads its record once, and one filled from an old version could never be saved.
  const key = String(useWasOutdated(read));
  if (read.data !== undefined) return <Fragment key={key}>{children(read.data)}</Fragment>;
  return (
    <Page title={title} read={read}>
      <Loaded read={read}>{children}</Loaded>
    </Page>
  );
}
