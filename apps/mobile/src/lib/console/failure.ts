import type { RunFailure } from "@workbench/ruby-runtime";

/** Whether Ruby's own report of this failure is in the output already. */
export const isReportedByRuby = ({ cause }: RunFailure) =>
  cause === "exception" || cause === "syntax";
