export * from "./breaks";
export * from "./contract-terms";
export * from "./finding";
export * from "./headcount";
export * from "./minimum-wage";
export * from "./minors";
export * from "./weekly-cap";
