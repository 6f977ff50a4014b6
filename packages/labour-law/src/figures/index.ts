export * from "./duties";
export * from "./figure";
export * from "./holidays";
export * from "./insurance";
export * from "./leave";
export * from "./limits";
export * from "./penalties";
export * from "./yearly-figures";
