import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, RefreshControl, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW, size, space, themedStyles, usePalette } from "@/theme";

import type { Action } from "../Button";
import { Icon } from "../Icon";
import type { Readable } from "../Loaded";
import { Tappable } from "../Tappable";
import { type HeaderProps, PageHeader } from "./PageHeader";
import { ShellSlotsContext } from "./shell-slots";
import { StaleWarning } from "./StaleWarning";
import { useBottomInset } from "./useBottomInset";

export interface FrameProps extends HeaderProps {
  /** The read that pulling down refreshes. */
  read?: Readable;
  /** Fixed under the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** The round add button. */
  add?: Action;
}

interface Props extends FrameProps {
  /** Draws the scrolling view, given the props that keep its content clear of everything fixed. */
  children: (scroller: ScrollViewProps) => ReactNode;
}

export function PageFrame({ read, footer, add, children, ...header }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { status, tabActions } = use(ShellSlotsContext);
  const bottom = useBottomInset();
  const clearance = (footer ? 0 : bottom) + space.margin;

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <View style={[styles.bar, { paddingTop: top }]}>
        <View style={styles.column}>
          <PageHeader {...header} />
        </View>
      </View>
      <View style={styles.column}>
        {status}
        {read && <StaleWarning read={read} />}
      </View>
      <View style={styles.body}>
        {children({
          tabIndex: 0,
          keyboardShouldPersistTaps: "handled",
          contentContainerStyle: [
            styles.column,
            styles.content,
            { paddingBottom: clearance + (add ? size.addButton + space.margin : space.sm) },
          ],
          refreshControl: read && (
            <RefreshControl
              refreshing={read.isRefreshing}
              onRefresh={() => void read.refresh()}
              tintColor={palette.brand}
            />
          ),
        })}
        {add && (
          <View style={[styles.column, styles.addPlace, { bottom: clearance }]}>
            <Tappable aria-label={add.label} onPress={add.onPress} style={styles.add}>
              <Icon name="add" size={28} colour="onBrand" />
            </Tappable>
          </View>
        )}
      </View>
      {footer ? (
        <View style={[!tabActions && styles.footerBar, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
  bar: { borderBottomWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  body: { flex: 1 },
  content: { gap: space.gap, padding: space.margin },
  addPlace: { position: "absolute", alignItems: "flex-end", pointerEvents: "box-none" },
  add: {
    marginRight: space.margin,
    width: size.addButton,
    height: size.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size.addButton / 2,
    backgroundColor: palette.brand,
    boxShadow: FLOATING_SHADOW,
  },
  footerBar: { borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  footer: { gap: space.sm, paddingHorizontal: space.margin, paddingVertical: space.gap },
}));
