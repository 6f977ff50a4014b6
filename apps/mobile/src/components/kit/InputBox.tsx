import { type ReactNode, type Ref, use, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { corner, SchemeContext, size, space, textStyles, themedStyles, usePalette } from "@/theme";

export interface InputBoxProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered box of every text input. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  textAlign,
  ...input
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const edge = invalid ? palette.red : isFocused ? palette.brand : palette.inputLine;
  return (
    <View
      style={[styles.box, { borderColor: edge }, isFocused && { boxShadow: `0 0 0 1px ${edge}` }]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance={use(SchemeContext)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { textAlign },
          input.multiline && styles.multiline,
          !!trailing && styles.beforeTrailing,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: corner.input,
    backgroundColor: palette.card,
  },
  leading: { marginLeft: space.md, marginRight: -space.xs },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    color: palette.ink,
    // The box shows focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.gap, textAlignVertical: "top" },
  beforeTrailing: { paddingRight: 0 },
}));
