import type { TopicId } from "../../vocabulary";
import type { TopicWriter } from "../draft";
import { annualLeaveTopic } from "./annual-leave";
import { breaksTopic } from "./breaks";
import { deductionsTopic } from "./deductions";
import { firstHireTopic } from "./first-hire";
import { headcountTopic } from "./headcount";
import { holidaysTopic } from "./holidays";
import { insuranceAndTaxTopic } from "./insurance-and-tax";
import { leavingAndDismissalTopic } from "./leaving-and-dismissal";
import { locationPrivacyTopic } from "./location-privacy";
import { minimumWageTopic } from "./minimum-wage";
import { minorsTopic } from "./minors";
import { monthlySalaryTopic } from "./monthly-salary";
import { overtimeAndNightTopic } from "./overtime-and-night";
import { partTimeExtraTopic } from "./part-time-extra";
import { payslipsTopic } from "./payslips";
import { severanceTopic } from "./severance";
import { shopClosureTopic } from "./shop-closure";
import { weeklyHolidayPayTopic } from "./weekly-holiday-pay";
import { writtenContractTopic } from "./written-contract";

export const TOPIC_WRITERS: Record<TopicId, TopicWriter> = {
  "first-hire": firstHireTopic,
  headcount: headcountTopic,
  "written-contract": writtenContractTopic,
  minors: minorsTopic,
  "minimum-wage": minimumWageTopic,
  "weekly-holiday-pay": weeklyHolidayPayTopic,
  "overtime-and-night": overtimeAndNightTopic,
  "part-time-extra": partTimeExtraTopic,
  holidays: holidaysTopic,
  "monthly-salary": monthlySalaryTopic,
  payslips: payslipsTopic,
  deductions: deductionsTopic,
  "insurance-and-tax": insuranceAndTaxTopic,
  breaks: breaksTopic,
  "annual-leave": annualLeaveTopic,
  "shop-closure": shopClosureTopic,
  "location-privacy": locationPrivacyTopic,
  "leaving-and-dismissal": leavingAndDismissalTopic,
  severance: severanceTopic,
};
