import { type DocumentsPort, fileNameOf, withByteOrderMark } from "@/domain/sharing";

const FRAME_ID = "printed-document";

/** Not every browser says when printing is over, so the last frame may still be there. */
function erase(): void {
  document.getElementById(FRAME_ID)?.remove();
}

export const documents: DocumentsPort = {
  erase,

  /** The browser's print dialog saves the PDF. */
  async sharePdf(html, name) {
    erase();
    const frame = document.createElement("iframe");
    // No `allow-scripts`: nothing in a document can run.
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.id = FRAME_ID;
    frame.title = name;
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });

    const page = frame.contentWindow;
    if (!page) throw new Error("The document's frame was removed before it could be printed.");
    await page.document.fonts.ready;
    // Browsers name the saved file after the top page's title.
    const { title } = document;
    document.title = fileNameOf(name, "pdf").replace(/\.pdf$/, "");
    page.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
    page.print();
    document.title = title;
  },

  shareCsv(csv, name) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([withByteOrderMark(csv)], { type: "text/csv" }));
    link.download = fileNameOf(name, "csv");
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
