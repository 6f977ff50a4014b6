export { HeadcountCalculator as default } from "@/components/guide/calculators/HeadcountCalculator";
