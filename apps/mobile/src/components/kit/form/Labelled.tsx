import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Row } from "../Row";
import { Text } from "../Text";

interface LabelProps {
  label: string;
  hint?: string;
  /** Marks the field as optional, and makes its blank value null. */
  optional?: boolean;
}

/** What every field of a form takes. */
export interface EntryProps<Values extends FieldValues, Parsed> extends LabelProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

interface Props extends LabelProps {
  error?: string;
  /** The id of the line under the control, for its `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A label above a control, and under it the error or else the hint. */
export function Labelled({ label, hint, optional, error, noteId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Row gap="xs" wrap>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" colour="muted">
            {t("common.optional")}
          </Text>
        )}
      </Row>
      {children}
      {note ? (
        <Text id={noteId} variant="note" colour={error ? "red" : "muted"} aria-live="polite">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs, paddingBottom: space.xxs },
  label: { flexShrink: 1 },
});
