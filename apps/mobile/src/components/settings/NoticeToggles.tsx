import { type Account, updateAccount } from "@staff-payroll/api/accounts";
import { NOTICE_GROUPS, type NoticeGroup } from "@staff-payroll/api/notices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, RowGroup, Section, ToggleRow } from "@/components/kit";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useWrite } from "@/hooks/useWrite";

export function NoticeToggles({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { send, refusal } = useWrite(updateAccount);
  const muted = useWaitingWrites(updateAccount).reduce(
    (groups, { request }) => request.body.mutedNotices ?? groups,
    account.mutedNotices,
  );

  async function toggle(group: NoticeGroup, isOn: boolean): Promise<void> {
    const mutedNotices = isOn ? muted.filter((each) => each !== group) : [...muted, group];
    await send({ body: { mutedNotices } }, { label: t("settings.noticesChange") });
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
      {refusal && <Banner tone="red" message={refusal.message} />}
    </Section>
  );
}
