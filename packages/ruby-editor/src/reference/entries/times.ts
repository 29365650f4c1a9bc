import type { Entry } from "../entry.ts";

export const TIMES: Entry[] = [
  {
    names: ["now"],
    summary: "Gives the present date and time.",
    example: "Time.now.hour",
    result: "=> 4",
    varies: true,
  },
  {
    names: ["strftime"],
    summary: "Gives a date or time as text, with its parts in place of the % codes.",
    example: 'Time.new(2024, 3, 9).strftime("%d %B")',
    result: '=> "09 March"',
  },
  {
    names: ["year", "month", "day"],
    summary: "Gives that part of a date, as a number.",
    example: "date = Time.new(2024, 3, 9)\n[date.year, date.month, date.day]",
    result: "=> [2024, 3, 9]",
  },
  {
    names: ["hour", "sec"],
    summary: "Gives that part of a time, as a number.",
    example: "Time.new(2024, 3, 9, 14, 30).hour",
    result: "=> 14",
  },
  {
    names: ["wday"],
    summary: "Gives the day of the week, from 0 for Sunday to 6.",
    example: "Time.new(2024, 3, 9).wday",
    result: "=> 6",
  },
];
