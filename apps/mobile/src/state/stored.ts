import { observable, type Observable } from "@legendapp/state";
import type { z } from "zod";

import { readRecord, writeRecord } from "@/lib/records";

import { notify } from "./messages/notices";

/** Runs a write of records, and tells the user if storage is full. */
export function keep(write: () => void): void {
  try {
    write();
  } catch {
    notify("Could not save", "error");
  }
}

/** An observable that is kept in MMKV. The schema must `.catch` every bad value with a default. */
export function stored<T>(key: string, schema: z.ZodType<T>): Observable<T> {
  const value$ = observable<unknown>(schema.parse(readRecord(key)));
  value$.onChange(({ value }) => keep(() => writeRecord(key, value)));
  return value$ as unknown as Observable<T>;
}
