import { month } from "@staff-payroll/api/fields";
import { createStore } from "@staff-payroll/api/stores";
import type { z } from "zod";

const { shape } = createStore.body;

/** The app always asks for the owner's name, which contracts print. */
export const storeForm = createStore.body.extend({
  ownerName: shape.ownerName.unwrap(),
  bandFrom: month.optional(),
});
export type StoreInput = z.input<typeof storeForm>;
export type StoreValues = z.output<typeof storeForm>;
