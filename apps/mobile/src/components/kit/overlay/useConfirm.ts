import { create } from "zustand";

interface Question {
  title: string;
  body?: string;
  /** The button that says yes. Name the deed: "Send", not "OK". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

interface Asking {
  question: (Question & { answer: (yes: boolean) => void }) | null;
  /** The mounted `ConfirmHost`s, the topmost last. */
  hosts: readonly string[];
}

export const useAsking = create<Asking>(() => ({ question: null, hosts: [] }));

function ask(question: Question): Promise<boolean> {
  useAsking.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsking.setState({ question: null });
      resolve(yes);
    };
    useAsking.setState({ question: { ...question, answer } });
  });
}

/** `if (await confirm({ title, action })) …`. React Native's `Alert` does nothing on the web. */
export function useConfirm(): typeof ask {
  return ask;
}
