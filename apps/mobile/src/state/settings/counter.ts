import { z } from "zod";

import { stored } from "../stored";

export const COUNTER_RANGE = { min: -99_999, max: 99_999 };

export const counterSchema = z
  .object({ value: z.int().min(COUNTER_RANGE.min).max(COUNTER_RANGE.max) })
  .catch(() => ({ value: 0 }));

export const counter$ = stored("counter", counterSchema);
