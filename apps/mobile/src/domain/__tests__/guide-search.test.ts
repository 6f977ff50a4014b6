import { searchGuide } from "../guide-search";

const topic = (id, title, searchWords, question) => ({
  id,
  title,
  summary: "",
  searchWords,
  questions: [{ question }],
});
const TOPICS = [
  topic("payslips", "Payslips", ["명세서"], "How do I calculate a late payment?"),
  topic("weekly-holiday-pay", "Weekly holiday pay", ["주휴", "지각", "late"], "She was late twice"),
  topic("severance", "퇴직금", ["quit"], "How do I calculate it?"),
];
const found = (query) => searchGuide(TOPICS as never, query).topics.map(({ id }) => id);

test.each([
  [" LATE ", ["weekly-holiday-pay", "payslips"]],
  ["주휴수당은", ["weekly-holiday-pay"]],
  ["지각하면 어떻게 하나요", ["weekly-holiday-pay"]],
  ["ｑｕｉｔｔｉｎｇ", ["severance"]],
  ["퇴직", ["severance"]],
  ["xylophone how", []],
  ["(*", []],
])("%j finds %j", (query, ids) => expect(found(query)).toEqual(ids));

test("a question is found with its place in its topic", () => {
  const { questions } = searchGuide(TOPICS as never, "late twice");
  expect(questions).toMatchObject([{ question: "She was late twice", place: 0 }]);
});
