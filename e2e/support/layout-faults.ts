/** Runs in the page. Names text that is off the screen, cut, split or overlaid, and small touch areas. */
export function layoutFaults() {
  const TOUCH = 48;
  const SLACK = 1;
  const top =
    [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.querySelector("#root");
  const isSeen = (element) => element.checkVisibility({ visibilityProperty: true });
  const sticksOut = (inner, outer, [start, end]) =>
    inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK;
  const faults = [];

  function linesOf(node, { 0: word, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isCut(element, line) {
    let isInFlow = true;
    for (let box = element; box; box = box.parentElement) {
      const { overflowY, display, position } = getComputedStyle(box);
      const clips = overflowY !== "visible";
      if (display === "inline" || display === "contents") continue;
      const edges = box.getBoundingClientRect();
      if ((clips || isInFlow) && sticksOut(line, edges, ["left", "right"])) return true;
      if (clips && sticksOut(line, edges, ["top", "bottom"])) return true;
      if (position === "absolute") isInFlow = false;
    }
    return false;
  }

  const drawn = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const { parentElement: element, data: text } = node;
    // Icons are glyphs of a private range.
    if (!isSeen(element) || !/[^\s\p{Co}]/u.test(text)) continue;
    // Word by word, since the space at the end of a line may hang outside its box.
    const lines = [...text.matchAll(/\S+/g)].flatMap((word) => linesOf(node, word));
    if (lines.some((line) => isCut(element, line))) faults.push(`"${text}" is cut off`);
    for (const word of text.matchAll(/[\p{L}\d]+([,:.]\d+)*/gu))
      if (linesOf(node, word).length > 1) faults.push(`"${word[0]}" is split across lines`);
    for (const line of lines) {
      const under = drawn.find(
        (other) =>
          Math.min(line.right, other.line.right) - Math.max(line.left, other.line.left) > SLACK &&
          Math.min(line.bottom, other.line.bottom) - Math.max(line.top, other.line.top) > 3 * SLACK,
      );
      if (under) faults.push(`"${text}" overlaps "${under.text}"`);
    }
    drawn.push(...lines.map((line) => ({ line, text })));
  }

  // Free text may scroll in its field, but an amount, a date or a time must show whole.
  for (const input of top.querySelectorAll("input[inputmode]"))
    if (isSeen(input) && input.scrollWidth > input.clientWidth + SLACK)
      faults.push(`"${input.value}" does not fit its field`);

  const roles = ["button", "link", "tab", "radio", "checkbox", "switch"];
  for (const control of top.querySelectorAll(roles.map((role) => `[role=${role}]`).join())) {
    const { width, height } = control.getBoundingClientRect();
    if (isSeen(control) && Math.round(Math.min(width, height)) < TOUCH)
      faults.push(
        `"${control.ariaLabel ?? control.textContent}" is only ${Math.round(width)} by ${Math.round(height)}`,
      );
  }
  return [...new Set(faults)];
}
