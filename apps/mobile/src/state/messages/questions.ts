import { observable } from "@legendapp/state";

export type Choice<Label extends string = string> = { label: Label; destructive?: boolean };
export type Question<Label extends string = string> = {
  title: string;
  message?: string;
  /** The first is the main one. A way to cancel is added after them. */
  choices: Choice<Label>[];
  cancelLabel?: string;
};

/** The questions that wait for an answer. The first is on screen. */
export const questions$ = observable<Question[]>([]);
const answerers: ((label: string | null) => void)[] = [];

/** Resolves to the chosen label, or to `null` when the user cancels. */
export function ask<const Label extends string>(question: Question<Label>): Promise<Label | null> {
  return new Promise((resolve) => {
    answerers.push((label) => resolve(label as Label | null));
    questions$.set((waiting) => [...waiting, question]);
  });
}

export function answer(label: string | null): void {
  questions$.set((waiting) => waiting.slice(1));
  answerers.shift()?.(label);
}
