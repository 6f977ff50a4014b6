import { dashTypedDate, readTypedDate, readTypedTime } from "../typed-moment";

test.each([
  "19990305",
  "1999-03-05",
  "1999. 3. 5.",
  "1999/3/5",
  "1999년 3월 5일",
  "１９９９０３０５",
])("%s is 5 March 1999, pasted or typed key by key", (typed) => {
  expect(readTypedDate(typed)).toBe("1999-03-05");
  expect(readTypedDate([...typed].reduce((text, key) => dashTypedDate(text + key)))).toBe(
    "1999-03-05",
  );
});

test.each(["990305", "1999111", "05/03/1999", ""])(
  "the unclear date %p is not guessed",
  (typed) => {
    expect(readTypedDate(typed)).toBe(typed);
  },
);

test.each([
  ["9", "09:00"],
  ["930", "09:30"],
  ["0930", "09:30"],
  ["18", "18:00"],
  ["18:05", "18:05"],
  ["9시 30분", "09:30"],
  ["２２：００", "22:00"],
  ["2400", "00:00"],
])("%s is %s", (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

test.each(["9:5", "9.5", "6pm", "12345", ""])("the unclear time %p is not guessed", (typed) => {
  expect(readTypedTime(typed)).toBe(typed);
});
