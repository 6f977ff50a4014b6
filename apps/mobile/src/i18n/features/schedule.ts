import type { Wording } from "../wording";

export const schedule = {
  previousWeek: { ko: "지난주", en: "Previous week" },
  nextWeek: { ko: "다음 주", en: "Next week" },
  hint: {
    ko: "빈칸을 누르면 근무를 넣고, 근무를 길게 눌러 끌면 옮겨요. 노란 근무는 아직 직원에게 알리지 않았어요.",
    en: "Tap a cell to add a shift; hold and drag a shift to move it. Amber shifts are not published yet.",
  },
  add: { ko: "근무 추가", en: "Add shift" },
  edit: { ko: "근무 수정", en: "Edit shift" },
  remove: { ko: "근무 삭제", en: "Delete shift" },
  removeBody: {
    ko: "이미 게시한 근무는 다시 게시할 때까지 직원에게 그대로 보여요.",
    en: "Staff still see a published shift until you publish again.",
  },
  person: { ko: "직원", en: "Employee" },
  date: { ko: "날짜", en: "Date" },
  start: { ko: "시작", en: "Start" },
  end: { ko: "종료", en: "End" },
  breakMin: { ko: "휴게시간(분)", en: "Break (minutes)" },
  breakOf: { ko: "휴게 {{duration}}", en: "Break {{duration}}" },
  published: { ko: "게시됨", en: "Published" },
  unpublished: { ko: "게시 전", en: "Not published" },
  waiting: { ko: "전송 대기", en: "Waiting to send" },
  unseen: { ko: "아직 안 봤어요", en: "Not yet seen" },
  withdrawn: {
    ko: "지우거나 다른 주로 옮긴 근무가 직원에게 아직 보여요. 게시하면 사라져요.",
    en: "Staff still see shifts that were deleted or moved to another week, until you publish.",
  },
  publish: { ko: "게시하기", en: "Publish" },
  nothingToPublish: { ko: "게시할 변경이 없어요", en: "No changes to publish" },
  noStaff: {
    title: { ko: "이 주에 일하는 직원이 없어요", en: "Nobody is employed this week" },
    body: {
      ko: "직원 탭에서 사장님이 직원을 추가하면 근무를 짤 수 있어요.",
      en: "Shifts can be planned once the owner adds someone on the Staff tab.",
    },
  },
  noShifts: {
    title: { ko: "이 주에는 게시된 근무가 없어요", en: "No shifts published for this week" },
    body: { ko: "근무표가 나오면 알려 드릴게요.", en: "You will be told when there are." },
  },
} as const satisfies Wording;
