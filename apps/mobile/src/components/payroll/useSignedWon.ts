import { useFormat } from "@/hooks/useFormat";

/** Writes a difference, with its plus sign too. */
export function useSignedWon(): (amount: number) => string {
  const format = useFormat();
  return (amount) => (amount > 0 ? "+" : "") + format.won(amount);
}
