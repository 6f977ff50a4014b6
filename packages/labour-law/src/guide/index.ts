export type { Guide } from "./model";
export { renderGuide } from "./render-guide";
