import type { Entry } from "../entry.ts";

export const MATH: Entry[] = [
  {
    names: ["sqrt"],
    summary: "Gives the square root.",
    example: "Math.sqrt(16)",
    result: "=> 4.0",
  },
  {
    names: ["sin", "cos"],
    summary: "Gives the sine or cosine of an angle in radians.",
    example: "[Math.sin(0), Math.cos(0)]",
    result: "=> [0.0, 1.0]",
  },
  {
    names: ["log"],
    summary: "Gives the natural logarithm, or the one to the base you give.",
    example: "Math.log(8, 2)",
    result: "=> 3.0",
  },
];
