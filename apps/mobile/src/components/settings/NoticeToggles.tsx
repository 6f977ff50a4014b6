import { type Account, updateAccount } from "@staff-payroll/api/accounts";
import { NOTICE_GROUPS, type NoticeGroup } from "@staff-payroll/api/notices";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, RowGroup, Section, ToggleRow } from "@/components/kit";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useWrite } from "@/hooks/useWrite";

export function NoticeToggles({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { send } = useWrite(updateAccount);
  const [refusal, setRefusal] = useState<string>();
  const muted = useWaitingWrites(updateAccount).reduce(
    (groups, { request }) => request.body.mutedNotices ?? groups,
    account.mutedNotices,
  );

  async function toggle(group: NoticeGroup, isOn: boolean): Promise<void> {
    const mutedNotices = isOn ? muted.filter((each) => each !== group) : [...muted, group];
    const outcome = await send({ body: { mutedNotices } }, { label: t("settings.noticesChange") });
    setRefusal(outcome.status === "refused" ? outcome.error.message : undefined);
  }

  return (
    <Section title={t("settings.notices")} hint={t("settings.noticesHint")}>
      <RowGroup>
        {NOTICE_GROUPS.map((group) => (
          <ToggleRow
            key={group}
            label={t(`settings.noticeGroups.${group}`)}
            value={!muted.includes(group)}
            onChange={(isOn) => toggle(group, isOn)}
          />
        ))}
      </RowGroup>
      {refusal && <Banner tone="red" message={refusal} />}
    </Section>
  );
}
