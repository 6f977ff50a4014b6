import { getGuide, type Guide } from "@staff-payroll/api/guide";
import { CALCULATORS } from "@staff-payroll/labour-law/vocabulary";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Loaded, NoMatchCard, Page, SearchBox, Section } from "@/components/kit";
import { questionsOf, searchGuide } from "@/domain/guide-search";
import { useRead } from "@/hooks/useRead";
import { useIsOwner } from "@/hooks/useSession";

import { FindingsSummary } from "./FindingsSummary";
import { CalculatorRows, QuestionRows, TopicRows } from "./GuideRows";
import { KeyFigureCard } from "./KeyFigureCard";
import { YearChanges } from "./YearChanges";

function Contents({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { glance, groups, topics, yearNotice } = guide;
  return (
    <>
      <Section title={glance.title}>
        {yearNotice && <Banner tone="amber" message={yearNotice} />}
        <KeyFigureCard
          headline={glance.headline}
          onPress={() => router.push("/guide/minimum-wage")}
        />
        {isOwner && <FindingsSummary />}
        <YearChanges changes={glance.changes} />
      </Section>
      <Section title={t("guide.commonQuestions")}>
        <QuestionRows questions={questionsOf(topics).filter(({ featured }) => featured)} />
      </Section>
      <Section title={t("guide.calculators.title")}>
        <CalculatorRows calculators={CALCULATORS} />
      </Section>
      {groups.map(({ id, title }) => (
        <Section key={id} title={title}>
          <TopicRows topics={topics.filter(({ group }) => group === id)} />
        </Section>
      ))}
    </>
  );
}

function Matches({
  guide,
  query,
  onClear,
}: {
  guide: Guide;
  query: string;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { topics, questions } = searchGuide(guide.topics, query);
  if (topics.length === 0) return <NoMatchCard onClear={onClear} />;
  return (
    <>
      <Section title={t("guide.topics")}>
        <TopicRows topics={topics} />
      </Section>
      {questions.length > 0 && (
        <Section title={t("guide.topic.questions")}>
          <QuestionRows questions={questions} />
        </Section>
      )}
    </>
  );
}

export function GuideIndex(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(getGuide);
  const [query, setQuery] = useState("");
  return (
    <Page title={t("common.tabs.guide")} read={read}>
      <SearchBox label={t("guide.search")} value={query} onChange={setQuery} />
      <Loaded read={read}>
        {(guide) =>
          query.trim() === "" ? (
            <Contents guide={guide} />
          ) : (
            <Matches guide={guide} query={query} onClear={() => setQuery("")} />
          )
        }
      </Loaded>
    </Page>
  );
}
