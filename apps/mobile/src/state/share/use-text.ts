import { useEffect, useState } from "react";

import { explain } from "@/lib/refusal";

import { textOf, type ShareSubject } from "./subject";

type Reading = { text?: string; error?: string };

/** A subject's text, or why it has none. Neither while it is being read. */
export function useText(subject: ShareSubject): Reading {
  const [reading, setReading] = useState<Reading>({});
  useEffect(() => {
    let wanted = true;
    textOf(subject).then(
      (text) => wanted && setReading({ text }),
      (error) => wanted && setReading({ error: explain(error, "This file could not be read.") }),
    );
    return () => {
      wanted = false;
    };
  }, [subject]);
  return reading;
}
