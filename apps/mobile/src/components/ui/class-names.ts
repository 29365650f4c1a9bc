export { twMerge as classes } from "tailwind-merge";
