import type { GuideBlock } from "@staff-payroll/api/guide";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/kit";
import { space } from "@/theme";

import { Checklist } from "./Checklist";
import { DayBar } from "./DayBar";
import { HolidayCalendar } from "./HolidayCalendar";
import { NoteList, NoteText } from "./Notes";
import { RuleTable } from "./RuleTable";
import { WeekRows } from "./WeekRows";
import { PayWorking, SumWorking } from "./Working";

function Block({ block }: { block: GuideBlock }): ReactNode {
  switch (block.kind) {
    case "heading":
      return (
        <Text variant="heading" colour="brand" level={3} style={styles.heading}>
          {block.text}
        </Text>
      );
    case "paragraph":
      return <NoteText note={block} />;
    case "list":
      return <NoteList notes={block.items} />;
    case "checklist":
      return <Checklist {...block} />;
    case "table":
      return <RuleTable {...block} />;
    case "sums":
      return <SumWorking {...block} />;
    case "pay":
      return <PayWorking {...block} />;
    case "dayBar":
      return <DayBar {...block} />;
    case "weekRows":
      return <WeekRows {...block} />;
    case "calendar":
      return <HolidayCalendar {...block} />;
  }
}

export function Blocks({ blocks }: { blocks: readonly GuideBlock[] }): ReactNode {
  return blocks.map((block, place) => <Block key={place} block={block} />);
}

const styles = StyleSheet.create({ heading: { marginTop: space.xxs, marginBottom: -space.xxs } });
