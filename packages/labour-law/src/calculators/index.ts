export { explainHeadcount } from "./headcount";
export { compareWithMinimum } from "./minimum-wage";
export { type PricedPattern, priceWeeklyPattern } from "./weekly-pattern";
