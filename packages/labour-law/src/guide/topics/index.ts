import type { TopicId } from "../../vocabulary";
import type { TopicWriter } from "../draft";
import { overtimeAndNightTopic } from "./overtime-and-night";
import { weeklyHolidayPayTopic } from "./weekly-holiday-pay";

export const TOPIC_WRITERS: Partial<Record<TopicId, TopicWriter>> = {
  "weekly-holiday-pay": weeklyHolidayPayTopic,
  "overtime-and-night": overtimeAndNightTopic,
};
