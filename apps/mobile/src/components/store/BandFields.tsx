import type { Store } from "@staff-payroll/api/stores";
import { monthOf } from "@staff-payroll/labour-law/calendar";
import { BANDS } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  ChipsEntry,
  GuideLink,
  Labelled,
  MonthSelector,
  Text,
  ValueLine,
} from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useServerNow";
import type { StoreInput, StoreValues } from "@/schemas/store-form";

interface Props {
  control: Control<StoreInput, unknown, StoreValues>;
  /** The store being edited. */
  store?: Store;
}

export function BandFields({ control, store }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <ChipsEntry
        control={control}
        name="headcountBand"
        label={t("account.store.band")}
        choices={BANDS.map((value) => ({ value, label: format.band(value) }))}
      />
      <Text variant="note" colour="muted">
        {t("account.store.bandHint")}
      </Text>
      {store && <BandChange control={control} store={store} />}
    </>
  );
}

function BandChange({ control, store }: Required<Props>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const band = useWatch({ control, name: "headcountBand" });
  const { field: from, fieldState } = useController({ control, name: "bandFrom" });
  return (
    <>
      <GuideLink topic="headcount" label={t("account.store.bandGuide")} />
      {band !== store.headcountBand || from.value ? (
        <Labelled
          label={t("account.store.bandFrom")}
          hint={t("account.store.bandFromHint")}
          error={fieldState.error?.message}
        >
          <MonthSelector value={from.value ?? thisMonth} onChange={from.onChange} />
        </Labelled>
      ) : (
        <Button
          variant="outline"
          label={t("account.store.bandBackdate")}
          onPress={() => from.onChange(thisMonth)}
        />
      )}
      {store.bandChanges.length > 0 && (
        <Labelled label={t("account.store.bandHistory")}>
          <Card>
            <ValueLine
              label={t("account.store.bandAtFirst")}
              value={format.band(store.firstBand)}
            />
            {store.bandChanges.map((change) => (
              <ValueLine
                key={change.from}
                label={t("account.store.bandSince", { month: format.month(change.from) })}
                value={format.band(change.band)}
              />
            ))}
          </Card>
        </Labelled>
      )}
    </>
  );
}
