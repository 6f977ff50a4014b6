import type { GuideTopic } from "@staff-payroll/api/guide";

export interface TopicQuestion {
  topic: GuideTopic;
  /** Its place among the topic's questions. */
  place: number;
  question: string;
  answer: string;
  featured: boolean;
}

export function questionsOf(topics: readonly GuideTopic[]): TopicQuestion[] {
  return topics.flatMap((topic) =>
    topic.questions.map((question, place) => ({ ...question, topic, place })),
  );
}

const MOST_TERMS = 16;

function wordsOf(text: string): string[] {
  return (
    text
      .normalize("NFKC")
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Korean joins and splits words freely; in English, "late" must not find "calculate". */
function mentions(text: string, term: string): boolean {
  const words = wordsOf(text);
  if (/[가-힣]/.test(term)) return words.join("").includes(term);
  return words.some((word) => word.startsWith(term));
}

/** A known word with an ending or a particle on it: 지각하면, quitting. */
function growsFrom(term: string, word: string): boolean {
  const stem = wordsOf(word).join("");
  return stem.length >= (/[가-힣]/.test(stem) ? 2 : 4) && term.startsWith(stem);
}

function weightIn({ title, summary, searchWords, questions }: GuideTopic, term: string): number {
  if (mentions(title, term)) return 4;
  if (searchWords.some((word) => mentions(word, term) || growsFrom(term, word))) return 3;
  return Number(
    [summary, ...questions.map(({ question }) => question)].some((text) => mentions(text, term)),
  );
}

/** The items that match the most terms, the heaviest first. A stray match in a sentence is none. */
function best<Item>(
  items: readonly Item[],
  terms: readonly string[],
  weigh: (item: Item, term: string) => number,
): Item[] {
  const scored = items.map((item) => {
    const weights = terms.map((term) => weigh(item, term)).filter((weight) => weight > 0);
    return { item, matched: weights.length, score: weights.reduce((sum, one) => sum + one, 0) };
  });
  const most = Math.max(1, ...scored.map(({ matched }) => matched));
  return scored
    .filter(({ matched, score }) => matched === most && score * 2 > terms.length)
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

export function searchGuide(
  topics: readonly GuideTopic[],
  query: string,
): { topics: GuideTopic[]; questions: TopicQuestion[] } {
  const terms = wordsOf(query).slice(0, MOST_TERMS);
  return {
    topics: best(topics, terms, weightIn),
    questions: best(questionsOf(topics), terms, ({ question }, term) =>
      Number(mentions(question, term)),
    ),
  };
}
