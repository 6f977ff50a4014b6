/** The HTML of the next PDF. Its frame is removed as soon as printing ends, so it is read as it is added. */
export const nextPrintedDocument = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver(() => {
          const frame = document.querySelector("iframe");
          if (frame) resolve(frame.srcdoc);
        }).observe(document.body, { childList: true }),
      ),
  );
