export type { Guide } from "./model";
export { type GuideRequest, renderGuide } from "./render-guide";
