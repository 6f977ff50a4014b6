export { localPush as devicePush } from "./local-push";
