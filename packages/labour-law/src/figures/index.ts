export * from "./figure";
export * from "./holidays";
export * from "./limits";
export * from "./yearly-figures";
