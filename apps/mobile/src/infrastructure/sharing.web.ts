import type { SharingPort } from "@/domain/sharing";

export const sharing: SharingPort = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return "copied";
  },
};
