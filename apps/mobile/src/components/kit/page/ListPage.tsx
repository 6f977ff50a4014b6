import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Loaded } from "../Loaded";
import { type FrameProps, PageFrame } from "./PageFrame";

interface Props<Item> extends FrameProps {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Scroll with the list, before and after it. */
  above?: ReactNode;
  below?: ReactNode;
  /** Shown for no items, once `read` has loaded. */
  empty?: ReactNode;
}

/** A page for a list of any length: only the rows near the screen are drawn. */
export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  above,
  below,
  empty,
  ...frame
}: Props<Item>): ReactNode {
  const blank = frame.read ? <Loaded read={frame.read}>{() => empty}</Loaded> : empty;
  return (
    <PageFrame {...frame}>
      {(scroller) => (
        <FlatList
          {...scroller}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => <>{renderItem(item)}</>}
          initialNumToRender={12}
          windowSize={7}
          ListHeaderComponent={block(above)}
          ListEmptyComponent={block(blank)}
          ListFooterComponent={block(below)}
        />
      )}
    </PageFrame>
  );
}

function block(content: ReactNode): React.JSX.Element | null {
  return content ? <View style={styles.block}>{content}</View> : null;
}

const styles = StyleSheet.create({ block: { gap: space.gap } });
